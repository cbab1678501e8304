export const logger = {};
