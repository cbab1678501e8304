import { getLimitRange } from '@/src/domain/chartAxes';
import type { Limits } from '@/src/domain/limits';
import type { Excursion, Quantity } from '@/src/domain/tripSummary';

/** `value` is in °C or %RH. A missing value is beyond neither limit. */
export function findLimitDirection(
  value: number | null,
  quantity: Quantity,
  limits: Limits,
): Excursion['direction'] | null {
  const { min, max } = getLimitRange(limits, quantity);
  if (value === null || (value >= min && value <= max)) {
    return null;
  }
  return value < min ? 'low' : 'high';
}

export const DIRECTION_ICONS = { high: 'arrow-up', low: 'arrow-down' } as const;
