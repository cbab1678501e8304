import { LIGHT_COLORS } from '../lightColors';

/** A4. All lengths are in points, and y grows downwards from the top edge. */
export const PAGE_WIDTH = 595;
export const PAGE_HEIGHT = 842;

export const CONTENT_LEFT = 39;
export const CONTENT_RIGHT = PAGE_WIDTH - CONTENT_LEFT;
export const CONTENT_WIDTH = CONTENT_RIGHT - CONTENT_LEFT;
export const CONTENT_TOP = 74;
export const FOOTER_BASELINE = 808;

export const PRINT_COLORS = {
  ...LIGHT_COLORS,
  paper: LIGHT_COLORS.surface,
  stripe: LIGHT_COLORS.canvas,
};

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
