import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCapacityDays, INTERVALS_SEC } from '@/src/domain/intervals';
import { LimitsSheet } from '@/src/shared/components/LimitsSheet';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { ValueRow } from '@/src/shared/components/ValueRow';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import { ChoiceRow } from './ChoiceRow';
import { useSettings } from '../hooks/useSettings';

export function DefaultsSection(): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { settings, updateSettings } = useSettings();
  const [isLimitsSheetVisible, setIsLimitsSheetVisible] = useState(false);

  const intervalOptions = INTERVALS_SEC.map((intervalSec) => {
    const capacityDays = getCapacityDays(intervalSec);
    return {
      value: intervalSec,
      label: formatters.formatInterval(intervalSec),
      description: t('settings.defaults.capacity', { days: formatters.formatNumber(capacityDays) }),
    };
  });

  return (
    <>
      <ListGroup title={t('settings.defaults.title')} footnote={t('settings.defaults.footnote')}>
        <ChoiceRow
          label={t('settings.defaults.interval')}
          settingKey="defaultIntervalSec"
          options={intervalOptions}
        />
        <ValueRow
          label={t('settings.defaults.temperatureLimits')}
          value={formatters.formatTemperatureRange(settings.tempLowC, settings.tempHighC)}
          onPress={() => setIsLimitsSheetVisible(true)}
        />
        <ValueRow
          label={t('settings.defaults.humidityLimits')}
          value={formatters.formatHumidityRange(settings.rhLow, settings.rhHigh)}
          onPress={() => setIsLimitsSheetVisible(true)}
        />
      </ListGroup>
      <LimitsSheet
        isVisible={isLimitsSheetVisible}
        limits={settings}
        onSave={updateSettings}
        onClose={() => setIsLimitsSheetVisible(false)}
      />
    </>
  );
}
