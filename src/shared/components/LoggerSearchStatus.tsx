import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SearchProgress } from '@/src/services/logger/logger';
import { StatusChip } from '@/src/shared/atoms/StatusChip';
import { SPACING } from '@/src/shared/theme/tokens';

import { SignalStrength } from './SignalStrength';

export function LoggerSearchStatus({ progress }: { progress: SearchProgress }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="status" aria-live="polite" style={styles.row}>
      <StatusChip tone="info" icon="bluetooth" label={t(`logger.search.${progress.stage}`)} />
      {progress.rssiDbm !== null && <SignalStrength rssiDbm={progress.rssiDbm} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
