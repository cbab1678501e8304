export interface LogoPicker {
  /** Returns the picked image, scaled down and converted to PNG, or null if the user cancels. */
  pickLogo(): Promise<Uint8Array | null>;
}
