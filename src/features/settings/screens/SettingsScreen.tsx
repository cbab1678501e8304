import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DrawerHeader } from '@/src/shared/components/DrawerHeader';
import { Screen } from '@/src/shared/components/Screen';

import { AccountSection } from '../components/AccountSection';
import { DefaultsSection } from '../components/DefaultsSection';
import { PhoneSection } from '../components/PhoneSection';
import { ReportSection } from '../components/ReportSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<DrawerHeader title={t('settings.title')} />}>
      <ReportSection />
      <DefaultsSection />
      <PhoneSection />
      <AccountSection />
    </Screen>
  );
}
