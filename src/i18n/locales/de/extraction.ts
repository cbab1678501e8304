import type { extraction as english } from '../en/extraction';

export const extraction: typeof english = {};
