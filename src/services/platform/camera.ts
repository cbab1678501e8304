import type { ComponentType } from 'react';

export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  onScan: (text: string) => void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  Preview: ComponentType<CameraPreviewProps>;
}
