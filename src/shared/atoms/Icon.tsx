import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/src/shared/theme/tokens';
import { useTheme } from '@/src/shared/theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Read by screen readers. Without it the icon is decorative. */
  label?: string;
}

export function Icon({ name, size = 20, color = 'ink', label }: IconProps): ReactElement {
  const { colors } = useTheme();
  const accessibilityProps =
    label === undefined ? { 'aria-hidden': true } : ({ role: 'img', 'aria-label': label } as const);
  return <Ionicons name={name} size={size} color={colors[color]} {...accessibilityProps} />;
}
