import { type ReactElement, useState } from 'react';

import type { Settings } from '@/src/domain/settings';
import { ChoiceSheet } from '@/src/shared/components/ChoiceSheet';
import type { Option } from '@/src/shared/components/option';
import { ValueRow } from '@/src/shared/components/ValueRow';
import { useAsyncAction } from '@/src/shared/hooks/useAsyncAction';

import { useSettings } from '../hooks/useSettings';

interface ChoiceRowProps<Key extends keyof Settings> {
  label: string;
  settingKey: Key;
  options: Option<Settings[Key]>[];
}

/** Shows one setting, and saves the choice made in its sheet. */
export function ChoiceRow<Key extends 'defaultIntervalSec' | 'appearance' | 'language'>({
  label,
  settingKey,
  options,
}: ChoiceRowProps<Key>): ReactElement {
  const { settings, updateSettings } = useSettings();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const save = useAsyncAction((value: Settings[Key]) => updateSettings({ [settingKey]: value }), {
    shouldToastError: true,
  });
  const selectedOption = options.find(({ value }) => value === settings[settingKey]);

  return (
    <>
      <ValueRow
        label={label}
        value={selectedOption?.label ?? ''}
        onPress={() => setIsSheetVisible(true)}
      />
      <ChoiceSheet
        isVisible={isSheetVisible}
        title={label}
        options={options}
        value={settings[settingKey]}
        onChange={save.run}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
