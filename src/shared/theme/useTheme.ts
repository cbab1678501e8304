import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { useUiStore } from '@/src/shared/store/useUiStore';

import { type ColorScheme, type Theme, THEMES } from './tokens';

/** Fixes the scheme of a subtree, as over the camera preview. */
export const ColorSchemeOverride = createContext<ColorScheme | null>(null);

export function useTheme(): Theme {
  const schemeOverride = use(ColorSchemeOverride);
  const appearance = useUiStore((state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return THEMES[schemeOverride ?? (appearance === 'system' ? systemScheme : appearance)];
}
