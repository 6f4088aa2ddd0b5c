export const MATERIAL_SCREENS = {};
