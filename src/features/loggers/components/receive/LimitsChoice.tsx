import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findPresetName,
  LIMIT_PRESET_NAMES,
  LIMIT_PRESETS,
  type LimitPresetName,
  type Limits,
  pickLimits,
} from '@/src/domain/limits';
import { LimitsSheet } from '@/src/shared/components/LimitsSheet';
import { RadioList } from '@/src/shared/components/RadioList';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { useUiStore } from '@/src/shared/store/useUiStore';

import { useLimitsFormatter } from '../../hooks/useLimitsFormatter';

type Choice = LimitPresetName | 'custom';

interface LimitsChoiceProps {
  /** Null selects nothing: a default would let a thawed frozen load pass as chilled. */
  limits: Limits | null;
  onChange: (limits: Limits) => void;
}

export function LimitsChoice({ limits, onChange }: LimitsChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatTemperatureRange } = useFormatters();
  const formatLimits = useLimitsFormatter();
  const settings = useUiStore((state) => state.settings);
  const [isEditing, setIsEditing] = useState(false);
  const choice = limits && (findPresetName(limits) ?? 'custom');

  const presetOptions = LIMIT_PRESET_NAMES.map((name) => ({
    value: name,
    label: t(`loggers.limits.${name}`),
    description: formatTemperatureRange(
      LIMIT_PRESETS[name].tempLowC,
      LIMIT_PRESETS[name].tempHighC,
    ),
  }));
  const customOption = {
    value: 'custom' as const,
    label: t('loggers.limits.custom'),
    description: limits !== null && choice === 'custom' ? formatLimits(limits) : undefined,
  };

  return (
    <>
      <RadioList<Choice>
        label={t('loggers.fields.limits')}
        options={[...presetOptions, customOption]}
        value={choice}
        onChange={(name) =>
          name === 'custom' ? setIsEditing(true) : onChange(LIMIT_PRESETS[name])
        }
      />
      <LimitsSheet
        isVisible={isEditing}
        limits={limits}
        defaultLimits={pickLimits(settings)}
        onSave={onChange}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
