/** A4. All lengths are in points, and y grows downwards from the top edge. */
export const PAGE_WIDTH = 595;
export const PAGE_HEIGHT = 842;

export const CONTENT_LEFT = 39;
export const CONTENT_RIGHT = PAGE_WIDTH - CONTENT_LEFT;
export const CONTENT_WIDTH = CONTENT_RIGHT - CONTENT_LEFT;
export const CONTENT_TOP = 74;
export const FOOTER_BASELINE = 808;

export const PRINT_COLORS = {
  paper: '#FFFFFF',
  stripe: '#F2F4F6',
  ink: '#101820',
  textMuted: '#55606C',
  hairline: '#E1E6EB',
  outline: '#7C8794',
  temperature: '#1B66A8',
  humidity: '#0B726D',
  success: '#1B7040',
  successTint: '#E2F2E8',
  warning: '#855600',
  warningTint: '#FBF0D9',
  alarm: '#B3261E',
  alarmTint: '#FBE6E4',
} as const;

export interface TextStyle {
  size: number;
  isBold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** Wider text is set smaller. */
  maxWidth?: number;
}

export const TEXT_STYLES = {
  heading: { size: 8.5, isBold: true, color: PRINT_COLORS.textMuted },
  label: { size: 8.5, color: PRINT_COLORS.textMuted },
  body: { size: 8.5 },
  value: { size: 8.5, isBold: true },
  caption: { size: 7.5, color: PRINT_COLORS.textMuted },
} as const satisfies Record<string, TextStyle>;
