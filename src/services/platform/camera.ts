import type { ComponentType } from 'react';

/** `denied` can be asked for again; `blocked` changes only in the system settings. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface LightMeter {
  /** Returns the exposure value at ISO 100, or null if this camera reports none. */
  measureEv100(): Promise<number | null>;
}

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a barcode is in view. */
  onScan: (text: string) => void;
  onReady: (lightMeter: LightMeter) => void;
  /** The phone has no camera, or another app holds it. */
  onUnavailable: () => void;
}

export interface Camera {
  /** Never shows a prompt. */
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
