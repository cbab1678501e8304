import { createStore } from 'zustand/vanilla';

import type { Lifecycle } from '@/src/services/platform/lifecycle';

export class FakeLifecycle implements Lifecycle {
  private readonly store = createStore(() => true);

  isInForeground(): boolean {
    return this.store.getState();
  }

  subscribe(listener: (isInForeground: boolean) => void): () => void {
    return this.store.subscribe((isInForeground) => listener(isInForeground));
  }

  setInForeground(isInForeground: boolean): void {
    this.store.setState(isInForeground);
  }
}
