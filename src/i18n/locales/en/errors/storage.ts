export const storageErrors = {};
