import type { Settings } from '@/src/domain/settings';
import { useServices } from '@/src/shared/hooks/useServices';
import { useUiStore } from '@/src/shared/store/useUiStore';

import { saveSettings } from '../services/settingsStore';

interface SettingsAccess {
  settings: Settings;
  /** Rejects if `patch` is invalid or cannot be stored. Screens then keep the old settings. */
  updateSettings: (patch: Partial<Settings>) => Promise<void>;
}

export function useSettings(): SettingsAccess {
  const services = useServices();
  return {
    settings: useUiStore((state) => state.settings),
    async updateSettings(patch) {
      useUiStore.setState({ settings: await saveSettings(services, patch) });
    },
  };
}
