import type { networkErrors as english } from '../../en/errors/network';

export const networkErrors: typeof english = {};
