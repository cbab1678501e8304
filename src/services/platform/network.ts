/** "Connected" means any network, since the server may be on a LAN with no internet access. */
export interface Network {
  isConnected(): Promise<boolean>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}
