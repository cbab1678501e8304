import { createStore } from 'zustand/vanilla';

import type { Network } from '@/src/services/platform/network';

export class FakeNetwork implements Network {
  readonly store = createStore(() => true);

  async isConnected(): Promise<boolean> {
    return this.store.getState();
  }

  subscribe(listener: (isConnected: boolean) => void): () => void {
    return this.store.subscribe((isConnected) => listener(isConnected));
  }

  setConnected(isConnected: boolean): void {
    this.store.setState(isConnected);
  }
}
