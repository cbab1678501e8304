export type HapticFeedback = 'selection' | 'success' | 'error';

export interface Device {
  platform: 'ios' | 'android';
  appVersion: string;
  /** The phone's preferred locale as a BCP 47 tag. */
  getLocaleTag(): string;
  playHaptic(feedback: HapticFeedback): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
