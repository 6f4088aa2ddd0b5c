export const HOME_SCREENS = {};
