import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/shared/components/EmptyState';
import { Screen } from '@/src/shared/components/Screen';
import { StackHeader } from '@/src/shared/components/StackHeader';

export function SessionNotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('sessions.notFound.header')} />}>
      <EmptyState
        icon="help"
        title={t('sessions.notFound.title')}
        message={t('sessions.notFound.message')}
      />
    </Screen>
  );
}
