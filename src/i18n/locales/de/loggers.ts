import type { loggers as english } from '../en/loggers';

export const loggers: typeof english = {};
