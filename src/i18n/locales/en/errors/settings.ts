export const settingsErrors = {};
