import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { RADIUS } from '@/src/shared/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  height?: number;
}

export function ProgressBar({ fraction, label, height = 8 }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { height, width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.hairline },
  fill: { borderRadius: RADIUS.pill, backgroundColor: colors.ink },
}));
