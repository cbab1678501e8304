import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { Appearance } from 'react-native';

import { useUiStore } from '@/src/shared/store/useUiStore';
import { useTheme } from '@/src/shared/theme/useTheme';

/** Applies the theme to what the UI kit does not draw: window, system bars, dialogs, navigators. */
export function SystemTheme({ children }: { children: ReactNode }): ReactElement {
  const { scheme, colors } = useTheme();
  const appearance = useUiStore((state) => state.settings.appearance);

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.canvas, card: colors.surface },
    };
  }, [scheme, colors]);

  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(colors.canvas);
  }, [colors]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
