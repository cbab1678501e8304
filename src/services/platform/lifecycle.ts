export interface Lifecycle {
  isInForeground(): boolean;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (isInForeground: boolean) => void): () => void;
}
