import { useEffect, useLayoutEffect, useState } from 'react';

import { DEFAULT_SETTINGS, resolveLanguage } from '@/src/domain/settings';
import { loadSettings } from '@/src/features/settings/services/settingsStore';
import { i18n } from '@/src/i18n';
import { useServices } from '@/src/shared/hooks/useServices';
import { useUiStore } from '@/src/shared/store/useUiStore';

/** Loads the settings into the UI store and applies their language. Returns true once loaded. */
export function useStoredSettings(): boolean {
  const services = useServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const languageSetting = useUiStore((state) => state.settings.language);

  useEffect(() => {
    void loadSettings(services)
      .catch((error: unknown) => {
        services.crashReporter.reportError(error);
        return DEFAULT_SETTINGS;
      })
      .then((settings) => {
        useUiStore.setState({ settings });
        setIsLoaded(true);
      });
  }, [services]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(resolveLanguage(languageSetting, services.device.getLocaleTag()));
  }, [languageSetting, services]);

  return isLoaded;
}
