import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/shared/components/EmptyState';
import { LoadingState } from '@/src/shared/components/LoadingState';
import { Notice } from '@/src/shared/components/Notice';
import { useFormatters } from '@/src/shared/hooks/useFormatters';
import { describeError } from '@/src/utils/describeError';

import type { RemoteData } from '../hooks/remoteData';

interface RemoteDataProps {
  remote: RemoteData<unknown>;
}

const openSignIn = (): void => router.push('/sign-in');

/** Fills a screen that has no data yet. */
export function MissingDataState({ remote }: RemoteDataProps): ReactElement {
  const { t } = useTranslation();
  const { problem, isFetching, retry } = remote;

  if (problem === null) {
    return <LoadingState />;
  }
  if (problem === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('history.problem.offline')}
        message={t('history.problem.offlineMessage')}
      />
    );
  }
  if (problem === 'signInRequired') {
    return (
      <EmptyState
        icon="key-outline"
        tone="warning"
        title={t('history.problem.signIn')}
        message={t('history.problem.signInMessage')}
        action={{ label: t('auth.signIn'), onPress: openSignIn }}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="alarm"
      title={t('history.problem.failed')}
      message={describeError(t, problem)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: retry, isLoading: isFetching }}
    />
  );
}

/** Says how old the data is, if it cannot be updated. */
export function StaleDataNotice({ remote }: RemoteDataProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { data, problem, updatedAtMs, isFetching, retry } = remote;
  if (data === undefined || problem === null) {
    return null;
  }

  const ageText = t('history.problem.asOf', { time: formatRelativeTime(updatedAtMs) });
  if (problem === 'offline') {
    const title = t('history.problem.offline');
    return <Notice tone="warning" icon="cloud-offline-outline" title={title} message={ageText} />;
  }
  if (problem === 'signInRequired') {
    const title = t('history.problem.signIn');
    return (
      <Notice
        tone="warning"
        icon="key-outline"
        title={title}
        message={ageText}
        onPress={openSignIn}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title={t('history.problem.notUpdated')}
      message={`${describeError(t, problem)} ${ageText}`}
      action={{ label: t('common.retry'), onPress: retry, isLoading: isFetching }}
    />
  );
}
