import type { LogoPicker } from '@/src/services/platform/logoPicker';

export class FakeLogoPicker implements LogoPicker {
  /** What the user picks. Null cancels. */
  logo: Uint8Array | null = null;

  async pickLogo(): Promise<Uint8Array | null> {
    return this.logo;
  }
}
