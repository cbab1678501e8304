import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';

import { getCurrentUser } from '@/src/features/auth/services/currentUser';
import { i18n } from '@/src/i18n';
import { ToastHost } from '@/src/shared/components/ToastHost';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';
import { useServices } from '@/src/shared/hooks/useServices';

import { SystemTheme } from './SystemTheme';
import { useStackOptions } from './useStackOptions';
import { startAppServices } from '../startup/startAppServices';
import { useStoredSettings } from '../startup/useStoredSettings';

export function RootLayout(): ReactElement | null {
  const services = useServices();
  const areSettingsLoaded = useStoredSettings();

  // Runs before any screen mounts, so that crash recovery cannot meet a live transfer.
  useEffect(() => startAppServices(services), [services]);

  if (!areSettingsLoaded) {
    return null;
  }
  return (
    <I18nextProvider i18n={i18n}>
      <SystemTheme>
        <RootStack />
        <ToastHost />
      </SystemTheme>
    </I18nextProvider>
  );
}

function RootStack(): ReactElement {
  const isSignedIn = useDatabaseQuery(getCurrentUser) !== null;

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={isSignedIn} redirectTo="sign-in">
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      {/* Unguarded, because a signed-in user comes here to replace an expired token. */}
      <Stack.Screen name="sign-in" />
    </Stack>
  );
}
