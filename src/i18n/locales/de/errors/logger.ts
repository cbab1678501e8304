import type { loggerErrors as english } from '../../en/errors/logger';

export const loggerErrors: typeof english = {};
