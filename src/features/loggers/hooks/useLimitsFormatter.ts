import { useTranslation } from 'react-i18next';

import { findPresetName, type Limits } from '@/src/domain/limits';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

/** Returns a formatter that gives "Chilled · 2 to 8 °C", with the humidity only if it is limited. */
export function useLimitsFormatter(): (limits: Limits) => string {
  const { t } = useTranslation();
  const { formatTemperatureRange, formatHumidityRange } = useFormatters();
  return (limits) => {
    const presetName = findPresetName(limits);
    const isHumidityLimited = limits.rhLow > 0 || limits.rhHigh < 100;
    return [
      presetName !== null && t(`loggers.limits.${presetName}`),
      formatTemperatureRange(limits.tempLowC, limits.tempHighC),
      isHumidityLimited && formatHumidityRange(limits.rhLow, limits.rhHigh),
    ]
      .filter(Boolean)
      .join(' · ');
  };
}
