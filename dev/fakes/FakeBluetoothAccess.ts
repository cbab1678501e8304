import { createStore } from 'zustand/vanilla';

import type { BluetoothAccess, BluetoothStatus } from '@/src/services/platform/bluetoothAccess';

export class FakeBluetoothAccess implements BluetoothAccess {
  readonly store = createStore<BluetoothStatus>(() => 'ready');
  /** The status after the user answers a system prompt. */
  statusAfterPrompt: BluetoothStatus = 'ready';

  async getStatus(): Promise<BluetoothStatus> {
    return this.store.getState();
  }

  setStatus(status: BluetoothStatus): void {
    this.store.setState(status);
  }

  subscribe(listener: () => void): () => void {
    return this.store.subscribe(listener);
  }

  async requestPermission(): Promise<void> {
    this.setStatus(this.statusAfterPrompt);
  }

  async requestEnable(): Promise<void> {
    this.setStatus(this.statusAfterPrompt);
  }

  async openLocationSettings(): Promise<void> {
    this.setStatus(this.statusAfterPrompt);
  }
}
