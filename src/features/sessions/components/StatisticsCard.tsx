import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartSeries } from '@/src/domain/chartSeries';
import type { Limits } from '@/src/domain/limits';
import type { Quantity, Statistics } from '@/src/domain/tripSummary';
import { Card } from '@/src/shared/atoms/Card';
import { type Figure, FigureRow } from '@/src/shared/components/FigureRow';
import { FRACTION_DIGITS, findLimitDirection } from '@/src/shared/components/quantityValues';
import { SegmentedControl } from '@/src/shared/components/SegmentedControl';
import { TrendChart } from '@/src/shared/components/TrendChart';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

const QUANTITIES: Quantity[] = ['temperature', 'humidity'];

const STATISTIC_FIELDS = {
  temperature: [
    ['min', 'minT'],
    ['mean', 'meanT'],
    ['max', 'maxT'],
    ['mkt', 'mktC'],
  ],
  humidity: [
    ['min', 'minH'],
    ['mean', 'meanH'],
    ['max', 'maxH'],
  ],
} as const;

interface StatisticsCardProps {
  stats: Statistics;
  limits: Limits;
  chartSeries: Record<Quantity, ChartSeries>;
}

export function StatisticsCard({ stats, limits, chartSeries }: StatisticsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [quantity, setQuantity] = useState<Quantity>('temperature');
  const unit = quantity === 'temperature' ? '°C' : t('common.humidityUnit');

  const figures = STATISTIC_FIELDS[quantity].map(([name, field]): Figure => {
    // Only the extremes are readings, and so only they can be out of limits.
    const isExtreme = name === 'min' || name === 'max';
    const isOutOfLimits = isExtreme && findLimitDirection(stats[field], quantity, limits) !== null;
    return {
      label: `${t(`sessions.statistics.${name}`)} ${unit}`,
      value: formatNumber(stats[field], FRACTION_DIGITS[quantity]),
      color: isOutOfLimits ? 'alarm' : 'ink',
    };
  });

  return (
    <Card>
      <SegmentedControl
        label={t('sessions.statistics.label')}
        options={QUANTITIES.map((value) => ({ value, label: t(`sessions.quantities.${value}`) }))}
        value={quantity}
        onChange={setQuantity}
      />
      <FigureRow figures={figures} />
      <TrendChart series={chartSeries[quantity]} quantity={quantity} limits={limits} />
    </Card>
  );
}
