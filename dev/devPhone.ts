import Constants from 'expo-constants';

import type { PlatformServices } from '@/src/services/platform/platformServices';

import type { DevPanelProps } from './panel/DevPanel';

export interface DevPhone {
  services: PlatformServices;
  /** Null hides the panel. */
  panel: DevPanelProps | null;
}

/** The dev server runs on the machine that serves the bundle. A browser has no `hostUri`. */
export function getDevServerAddress(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
  return `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
}
