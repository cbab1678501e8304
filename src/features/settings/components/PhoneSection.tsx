import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { APPEARANCES, LANGUAGES } from '@/src/domain/settings';
import { ListGroup } from '@/src/shared/components/ListGroup';
import { ValueRow } from '@/src/shared/components/ValueRow';
import { useServices } from '@/src/shared/hooks/useServices';

import { ChoiceRow } from './ChoiceRow';
import { PublicDirectoryRow } from './PublicDirectoryRow';

export function PhoneSection(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <ListGroup title={t('settings.app.title')}>
      <PublicDirectoryRow />
      <ChoiceRow
        label={t('settings.app.appearance')}
        settingKey="appearance"
        options={APPEARANCES.map((value) => ({
          value,
          label: t(`settings.app.appearances.${value}`),
        }))}
      />
      <ChoiceRow
        label={t('settings.app.language')}
        settingKey="language"
        options={(['system', ...LANGUAGES] as const).map((value) => ({
          value,
          label: t(`settings.app.languages.${value}`),
        }))}
      />
      <ValueRow label={t('settings.app.version')} value={device.appVersion} />
    </ListGroup>
  );
}
