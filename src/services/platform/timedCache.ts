const MAX_AGE_MS = 1000;

/** Calls `readValue` at most once a second. For a slow system call that each list row makes. */
export function createTimedCache<Value>(readValue: () => Value): () => Value {
  let entry: { value: Value; timeMs: number } | null = null;

  return () => {
    const timeMs = Date.now();
    if (entry === null || Math.abs(timeMs - entry.timeMs) >= MAX_AGE_MS) {
      entry = { value: readValue(), timeMs };
    }
    return entry.value;
  };
}
