export const CALCULATOR_SCREENS = {};
