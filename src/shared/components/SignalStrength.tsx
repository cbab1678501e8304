import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/src/shared/atoms/AppText';
import { createStylesHook } from '@/src/shared/theme/createStylesHook';
import { SPACING } from '@/src/shared/theme/tokens';

/** One bar each. A logger within arm's reach is usually above -65 dBm. */
const LEVELS = [
  { name: 'weak', minRssiDbm: -Infinity, barHeight: 7 },
  { name: 'fair', minRssiDbm: -80, barHeight: 11 },
  { name: 'strong', minRssiDbm: -65, barHeight: 15 },
] as const;

export function SignalStrength({ rssiDbm }: { rssiDbm: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const level = LEVELS.findLast(({ minRssiDbm }) => rssiDbm >= minRssiDbm) ?? LEVELS[0];
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.bars}>
        {LEVELS.map(({ name, minRssiDbm, barHeight }) => (
          <View
            key={name}
            style={[styles.bar, rssiDbm >= minRssiDbm && styles.filledBar, { height: barHeight }]}
          />
        ))}
      </View>
      <AppText variant="detail" color="textMuted">
        {t(`logger.signal.${level.name}`)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, maxWidth: '100%' },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.hairline },
  filledBar: { backgroundColor: colors.ink },
}));
