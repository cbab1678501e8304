import { LIGHT_COLORS } from '@/src/domain/lightColors';

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  canvas: '#0D1217',
  surface: '#171E26',
  inset: '#222B36',
  ink: '#F1F4F7',
  onInk: '#101820',
  textMuted: '#A3AFBC',
  hairline: '#28323D',
  outline: '#6B7886',
  temperature: '#7DB8F0',
  temperatureTint: '#16293B',
  humidity: '#5CC8C0',
  success: '#6CCB93',
  successTint: '#16301F',
  warning: '#E5B454',
  warningTint: '#352A12',
  alarm: '#F28B82',
  alarmTint: '#3B1D1B',
  scrim: '#000000A6',
};

export type ColorScheme = 'light' | 'dark';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS },
  dark: { scheme: 'dark', colors: DARK_COLORS },
};

/** A hue always carries a meaning, and is always shown with a word or an icon. */
export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'alarm';

export const TONES: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'ink', background: 'inset' },
  info: { foreground: 'temperature', background: 'temperatureTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  alarm: { foreground: 'alarm', background: 'alarmTint' },
};

/** In dp. `lg` is the screen gutter. */
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { control: 14, card: 18, sheet: 24, pill: 999 } as const;

/** Minimum touch targets in dp, sized for a gloved hand. */
export const TARGET_SIZE = { regular: 48, large: 56 } as const;

export const OPACITY = { pressed: 0.65, disabled: 0.4 } as const;
