import { useEffect, useEffectEvent } from 'react';
import { createStore } from 'zustand/vanilla';

import type { Camera, CameraPermission, CameraPreviewProps } from '@/src/services/platform/camera';

/** Exposure values at ISO 100. */
export const LIGHT_LEVELS_EV100 = { bright: 9, dark: 1 };

/** A camera that draws nothing. `dev/camera` adds a picture and controls. */
export class FakeCamera implements Camera {
  permission: CameraPermission = 'granted';
  /** The permission after the user answers the system prompt. */
  permissionAfterPrompt: CameraPermission = 'granted';
  isAvailable = true;
  readonly light = createStore(() => ({ ev100: LIGHT_LEVELS_EV100.bright }));
  private readonly scanListeners = new Set<(text: string) => void>();

  Preview: Camera['Preview'] = createPreview(this);

  async getPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    this.permission = this.permissionAfterPrompt;
    return this.permission;
  }

  /** Reports one frame with a barcode to the open preview, if there is one. */
  showBarcode(text: string): void {
    this.scanListeners.forEach((listener) => listener(text));
  }

  subscribeToScans(listener: (text: string) => void): () => void {
    this.scanListeners.add(listener);
    return () => this.scanListeners.delete(listener);
  }
}

function createPreview(camera: FakeCamera): Camera['Preview'] {
  return function FakePreview({ onScan, onReady, onUnavailable }: CameraPreviewProps): null {
    const reportScan = useEffectEvent(onScan);
    const reportStart = useEffectEvent(() => {
      if (camera.isAvailable) {
        onReady({ measureEv100: async () => camera.light.getState().ev100 });
      } else {
        onUnavailable();
      }
    });

    useEffect(() => {
      reportStart();
      return camera.subscribeToScans((text) => reportScan(text));
    }, []);

    return null;
  };
}
