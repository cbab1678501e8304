import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChartPoint } from '@/src/domain/chartSeries';
import type { Limits } from '@/src/domain/limits';
import type { Quantity } from '@/src/domain/tripSummary';
import { MS_PER_SECOND } from '@/src/domain/units';
import { AppText } from '@/src/shared/atoms/AppText';
import { findLimitDirection } from '@/src/shared/components/quantityValues';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { SPACING } from '@/src/shared/theme/tokens';

interface TrendChartReadoutProps {
  /** The point that was touched last. Null shows a hint instead. */
  point: ChartPoint | null;
  quantity: Quantity;
  limits: Limits;
}

export function TrendChartReadout({
  point,
  quantity,
  limits,
}: TrendChartReadoutProps): ReactElement {
  const { t } = useTranslation();
  const { formatReading, formatShortDate, formatTime, formatZoneName } = useFormatters();
  if (point === null) {
    return (
      <View style={styles.readout}>
        <AppText variant="caption" color="textMuted">
          {t('report.chart.hint')}
        </AppText>
      </View>
    );
  }

  const timeMs = point.timeSec * MS_PER_SECOND;
  const valueText = formatReading(quantity, point.value);
  const direction = findLimitDirection(point.value, quantity, limits);
  return (
    <View style={styles.readout}>
      <AppText variant="detailStrong" color={direction ? 'alarm' : 'ink'} isTabular>
        {direction ? `${valueText} · ${t(`report.chart.${direction}`)}` : valueText}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {`${formatShortDate(timeMs)}, ${formatTime(timeMs)} ${formatZoneName(timeMs)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    minHeight: 20,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
