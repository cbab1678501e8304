import type { logger as english } from '../en/logger';

export const logger: typeof english = {};
