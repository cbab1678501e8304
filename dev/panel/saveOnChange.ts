const POLL_INTERVAL_MS = 200;

/** Calls `save` whenever the result of `getFingerprint` has changed. */
export function saveOnChange(getFingerprint: () => string, save: () => Promise<void>): void {
  let savedFingerprint = getFingerprint();
  setInterval(() => {
    const fingerprint = getFingerprint();
    if (fingerprint !== savedFingerprint) {
      savedFingerprint = fingerprint;
      save().catch(console.error);
    }
  }, POLL_INTERVAL_MS);
}
