import type { Camera, CameraPermission } from '@/src/services/platform/camera';

export class FakeCamera implements Camera {
  permission: CameraPermission = 'granted';
  Preview: Camera['Preview'] = () => null;

  async getPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    return this.permission;
  }
}
