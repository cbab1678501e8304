import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/src/shared/theme/tokens';
import { useTheme } from '@/src/shared/theme/useTheme';

interface SpinnerProps {
  size?: 'small' | 'large';
  color?: ColorName;
}

/** Decorative: the text beside it says what is running. */
export function Spinner({ size = 'small', color = 'ink' }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden size={size} color={colors[color]} />;
}
