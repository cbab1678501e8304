import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getCapacityDays, NOMINAL_RECORD_CAPACITY } from '@/src/domain/intervals';
import { MS_PER_SECOND } from '@/src/domain/units';
import { AppText } from '@/src/shared/atoms/AppText';
import { Card } from '@/src/shared/atoms/Card';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { useServices } from '@/src/shared/hooks/useServices';

export function CapacityCard({ intervalSec }: { intervalSec: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { clock } = useServices();
  const capacitySec = NOMINAL_RECORD_CAPACITY * intervalSec;
  const dayCount = getCapacityDays(intervalSec);

  return (
    <Card accessible aria-live="polite" style={styles.card}>
      <AppText variant="caption" color="textMuted">
        {t('loggers.register.capacityLabel')}
      </AppText>
      <AppText variant="title">
        {t('loggers.register.capacityDays', { days: formatNumber(dayCount) })}
      </AppText>
      <AppText variant="detail" color="textMuted">
        {t('loggers.register.capacityDetail', {
          recordCount: formatNumber(NOMINAL_RECORD_CAPACITY),
          date: formatDate(clock.getTimeMs() + capacitySec * MS_PER_SECOND),
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 } });
