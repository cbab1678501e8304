import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/shared/components/EmptyState';

import type { SessionFilter } from '../services/listSessions';

interface SessionsEmptyStateProps {
  search: string;
  filter: SessionFilter;
  onShowAll: () => void;
}

export function SessionsEmptyState({
  search,
  filter,
  onShowAll,
}: SessionsEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const showAllAction = { label: t('sessions.empty.showAll'), onPress: onShowAll };

  if (search !== '') {
    return (
      <EmptyState
        icon="search-outline"
        title={t('sessions.empty.noMatch')}
        message={t('sessions.empty.noMatchMessage')}
        action={showAllAction}
      />
    );
  }
  if (filter !== 'all') {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title={t(`sessions.empty.${filter}`)}
        action={showAllAction}
      />
    );
  }
  return (
    <EmptyState
      icon="pulse-outline"
      title={t('sessions.empty.title')}
      message={t('sessions.empty.message')}
      action={{ label: t('sessions.empty.openDevices'), onPress: () => router.navigate('/') }}
    />
  );
}
