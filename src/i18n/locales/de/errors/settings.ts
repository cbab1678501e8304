import type { settingsErrors as english } from '../../en/errors/settings';

export const settingsErrors: typeof english = {};
