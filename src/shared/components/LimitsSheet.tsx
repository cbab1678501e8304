import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  areLimitsEqual,
  findPresetName,
  LIMIT_PRESET_NAMES,
  LIMIT_PRESETS,
  type Limits,
} from '@/src/domain/limits';
import type { LimitField } from '@/src/domain/limitValidation';
import { AppText } from '@/src/shared/atoms/AppText';
import { Button } from '@/src/shared/atoms/Button';
import { SectionLabel } from '@/src/shared/atoms/SectionLabel';
import { TextField } from '@/src/shared/atoms/TextField';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { type LimitsForm, useLimitsForm } from '@/src/shared/hooks/useLimitsForm';
import { SPACING } from '@/src/shared/theme/tokens';
import { describeError } from '@/src/utils/describeError';

import { Notice } from './Notice';
import { OptionGrid } from './OptionGrid';
import { Sheet } from './Sheet';

/** The number pads of iOS have no minus sign. */
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
/** In dp at font scale 1. Narrower fields are stacked. */
const MIN_FIELD_WIDTH = 120;

interface LimitsSheetProps {
  isVisible: boolean;
  /** Null starts with empty fields, so that the user has to choose. */
  limits: Limits | null;
  /** Offered beside the presets, unless it equals one. */
  defaultLimits?: Limits;
  /** Receives valid limits only. If it throws, the sheet stays open and shows the error. */
  onSave: (limits: Limits) => unknown;
  /** Also called after `onSave`. */
  onClose: () => void;
}

/** Each opening starts from `limits`, because the form is mounted only while it is visible. */
export function LimitsSheet({ isVisible, ...props }: LimitsSheetProps): ReactElement | null {
  return isVisible ? <OpenLimitsSheet {...props} /> : null;
}

function OpenLimitsSheet({
  limits,
  defaultLimits,
  onSave,
  onClose,
}: Omit<LimitsSheetProps, 'isVisible'>): ReactElement {
  const { t } = useTranslation();
  const form = useLimitsForm(limits);
  const save = useAsyncAction(async () => {
    if (form.validateLimits()) {
      await onSave(form.limits);
      onClose();
    }
  });

  return (
    <Sheet
      isVisible
      title={t('settings.limits.title')}
      onClose={onClose}
      footer={
        <>
          {save.errorText !== null && <Notice tone="alarm" title={save.errorText} />}
          <Button label={t('common.save')} isLoading={save.isPending} onPress={save.run} />
        </>
      }
    >
      <PresetGrid form={form} defaultLimits={defaultLimits} />
      <SectionLabel title={t('sessions.quantities.temperature')} />
      <View style={styles.fieldRow}>
        <LimitInput form={form} field="tempLowC" />
        <LimitInput form={form} field="tempHighC" />
      </View>
      <SectionLabel title={t('sessions.quantities.humidity')} />
      <View style={styles.fieldRow}>
        <LimitInput form={form} field="rhLow" />
        <LimitInput form={form} field="rhHigh" />
      </View>
    </Sheet>
  );
}

interface PresetGridProps {
  form: LimitsForm;
  defaultLimits?: Limits;
}

function PresetGrid({ form, defaultLimits }: PresetGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatTemperatureRange } = useFormatters();
  const hasCustomDefault = defaultLimits !== undefined && findPresetName(defaultLimits) === null;
  const presets = [
    ...(hasCustomDefault ? [{ name: 'default' as const, limits: defaultLimits }] : []),
    ...LIMIT_PRESET_NAMES.map((name) => ({ name, limits: LIMIT_PRESETS[name] })),
  ];

  function selectPreset(name: string): void {
    const preset = presets.find((candidate) => candidate.name === name);
    if (preset !== undefined) {
      form.setLimits(preset.limits);
    }
  }

  return (
    <OptionGrid
      label={t('settings.limits.presetsLabel')}
      columnCount={hasCustomDefault ? 2 : 3}
      options={presets.map(({ name, limits }) => ({
        value: name,
        label: t(`settings.limits.presets.${name}`),
        description: formatTemperatureRange(limits.tempLowC, limits.tempHighC),
      }))}
      value={presets.find(({ limits }) => areLimitsEqual(limits, form.limits))?.name ?? null}
      onChange={selectPreset}
    />
  );
}

function LimitInput({ form, field }: { form: LimitsForm; field: LimitField }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isTemperature = field === 'tempLowC' || field === 'tempHighC';
  const isLowLimit = field === 'tempLowC' || field === 'rhLow';
  const error = form.errors[field];

  return (
    <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>
      <TextField
        label={t(isLowLimit ? 'settings.limits.low' : 'settings.limits.high')}
        aria-label={t(`settings.limits.fields.${field}`)}
        value={form.texts[field]}
        onChangeText={(text) => form.setText(field, text)}
        error={error && describeError(t, error)}
        keyboardType={isTemperature ? SIGNED_KEYBOARD : 'decimal-pad'}
        autoCorrect={false}
        selectTextOnFocus
        trailing={
          <AppText color="textMuted" style={styles.unit}>
            {isTemperature ? '°C' : '%'}
          </AppText>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fieldRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  field: { flexGrow: 1 },
  unit: { flexShrink: 0, paddingRight: SPACING.md },
});
