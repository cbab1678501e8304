/** A fault in the command's arguments or readings file. Its message is printed as it is. */
export class InputError extends Error {}
