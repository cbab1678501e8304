import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { type Colors, THEMES } from './tokens';
import { useTheme } from './useTheme';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Builds one style sheet per scheme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends NamedStyles>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(THEMES.light.colors)),
    dark: StyleSheet.create(createStyles(THEMES.dark.colors)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
