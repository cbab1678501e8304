import type { storageErrors as english } from '../../en/errors/storage';

export const storageErrors: typeof english = {};
