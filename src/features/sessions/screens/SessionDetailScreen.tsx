import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionDetailView } from '../components/SessionDetailView';
import { SessionNotFound } from '../components/SessionNotFound';
import { useSessionDetail } from '../hooks/useSessionDetail';

export function SessionDetailScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const detail = useSessionDetail(sessionId);
  return detail === null ? <SessionNotFound /> : <SessionDetailView {...detail} />;
}
