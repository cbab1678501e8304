import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChartSeries } from '@/src/domain/chartSeries';
import type { Limits } from '@/src/domain/limits';
import type { Quantity, Statistics } from '@/src/domain/tripSummary';
import { Card } from '@/src/shared/atoms/Card';
import { QuantityFigures } from '@/src/shared/components/QuantityFigures';
import { SegmentedControl } from '@/src/shared/components/SegmentedControl';

import { TrendChart } from './TrendChart';

const QUANTITIES: Quantity[] = ['temperature', 'humidity'];

interface StatisticsCardProps {
  stats: Statistics;
  limits: Limits;
  chartSeries: Record<Quantity, ChartSeries>;
}

export function StatisticsCard({ stats, limits, chartSeries }: StatisticsCardProps): ReactElement {
  const { t } = useTranslation();
  const [quantity, setQuantity] = useState<Quantity>('temperature');

  return (
    <Card>
      <SegmentedControl
        label={t('sessions.statistics.label')}
        options={QUANTITIES.map((value) => ({ value, label: t(`sessions.quantities.${value}`) }))}
        value={quantity}
        onChange={setQuantity}
      />
      <QuantityFigures quantity={quantity} stats={stats} limits={limits} />
      <TrendChart series={chartSeries[quantity]} quantity={quantity} limits={limits} />
    </Card>
  );
}
