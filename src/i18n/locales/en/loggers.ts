export const loggers = {};
