import { create } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/src/domain/settings';

interface UiState {
  /** Mirrors the stored settings, so that screens read them without waiting. */
  settings: Settings;
  isOnline: boolean;
}

export const useUiStore = create<UiState>(() => ({ settings: DEFAULT_SETTINGS, isOnline: true }));
