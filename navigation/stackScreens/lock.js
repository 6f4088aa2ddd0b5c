export const LOCK_SCREENS = {};
