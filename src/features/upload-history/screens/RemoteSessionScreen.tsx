import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/shared/components/Screen';
import { StackHeader } from '@/src/shared/components/StackHeader';
import { useFormatters } from '@/src/shared/hooks/useFormatters';

import { MissingDataState, StaleDataNotice } from '../components/RemoteDataStates';
import { RemoteSessionView } from '../components/RemoteSessionView';
import { useSessionDetail } from '../hooks/useRemoteDetail';

export function RemoteSessionScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const remote = useSessionDetail(sessionId);
  const session = remote.data;

  if (session === undefined) {
    return (
      <Screen header={<StackHeader title={t('history.session.title')} />}>
        <MissingDataState remote={remote} />
      </Screen>
    );
  }

  const subtitle = `${session.mac} · ${formatRelativeTime(session.startedAt)}`;
  return (
    <Screen header={<StackHeader title={session.shipmentId} subtitle={subtitle} />}>
      <StaleDataNotice remote={remote} />
      <RemoteSessionView session={session} />
    </Screen>
  );
}
