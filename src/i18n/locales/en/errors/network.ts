export const networkErrors = {};
