export const directoryPicker = {};
