import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { PlatformServices } from '@/src/services/platform/platformServices';
import { FONTS } from '@/src/shared/theme/typography';

import { ServicesProvider } from './startup/ServicesProvider';

const ROUTES = require.context('../../app', true, /\.tsx$/);

const FONT_FILES = {
  [FONTS.regular]: Inter_400Regular,
  [FONTS.semibold]: Inter_600SemiBold,
  [FONTS.bold]: Inter_700Bold,
  ...Ionicons.font,
};

// The first screen, or a failure screen, hides the splash.
void preventAutoHideAsync();

interface AppRootProps {
  /** Called again when the user retries after a failure. */
  createServices: () => Promise<PlatformServices>;
}

export function AppRoot({ createServices }: AppRootProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  // After `fontError`, the app is still usable in the system font.
  if (!areFontsLoaded && fontError === null) {
    return null;
  }
  return (
    <ServicesProvider createServices={createServices}>
      <ExpoRoot context={ROUTES} />
    </ServicesProvider>
  );
}
