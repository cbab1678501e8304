export const loggerErrors = {};
