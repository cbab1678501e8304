import packageJson from '@/package.json';
import type { Device, HapticFeedback } from '@/src/services/platform/device';

export class FakeDevice implements Device {
  platform: Device['platform'] = 'android';
  appVersion = packageJson.version;
  localeTag = 'en-GB';
  readonly playedHaptics: HapticFeedback[] = [];
  wakeLockCount = 0;
  appSettingsOpenCount = 0;

  getLocaleTag(): string {
    return this.localeTag;
  }

  playHaptic(feedback: HapticFeedback): void {
    this.playedHaptics.push(feedback);
  }

  keepScreenAwake(): () => void {
    this.wakeLockCount += 1;
    return () => {
      this.wakeLockCount -= 1;
    };
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
  }
}
