import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReadingsView } from '../components/ReadingsView';
import { SessionNotFound } from '../components/SessionNotFound';
import { useSession } from '../hooks/useSession';

/** The data table. The optional route parameter `seq` names the reading to show first. */
export function ReadingsScreen(): ReactElement {
  const { sessionId, seq } = useLocalSearchParams<{ sessionId: string; seq?: string }>();
  const session = useSession(sessionId);

  if (session === null || session.receivedCount === 0) {
    return <SessionNotFound />;
  }
  const requestedSeq = Number.parseInt(seq ?? '', 10) || 0;
  const initialSeq = Math.min(Math.max(requestedSeq, 0), session.receivedCount - 1);
  return <ReadingsView session={session} initialSeq={initialSeq} />;
}
