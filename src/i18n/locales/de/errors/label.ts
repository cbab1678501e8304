import type { labelErrors as english } from '../../en/errors/label';

export const labelErrors: typeof english = {};
