import { useCallback } from 'react';

import type { SessionRow } from '@/src/services/db/schema/sessions';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';

import { findSession } from '../services/sessionRows';

export function useSession(sessionId: string): SessionRow | null {
  return useDatabaseQuery(useCallback((services) => findSession(services, sessionId), [sessionId]));
}
