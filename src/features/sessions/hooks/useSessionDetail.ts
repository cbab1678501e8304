import { useCallback } from 'react';

import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';

import { findSessionDetail, type SessionDetail } from '../services/sessionDetail';

export function useSessionDetail(sessionId: string): SessionDetail | null {
  return useDatabaseQuery(
    useCallback((services) => findSessionDetail(services, sessionId), [sessionId]),
  );
}
