import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Limits } from '@/src/domain/limits';
import { FRACTION_DIGITS } from '@/src/domain/quantities';
import type { Quantity, Statistics } from '@/src/domain/tripSummary';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import { type Figure, FigureRow } from './FigureRow';
import { findLimitDirection } from './quantityValues';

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

interface QuantityFiguresProps {
  quantity: Quantity;
  stats: Statistics;
  limits: Limits;
}

export function QuantityFigures({ quantity, stats, limits }: QuantityFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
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

  return <FigureRow figures={figures} />;
}
