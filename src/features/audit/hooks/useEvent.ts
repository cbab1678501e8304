import { useCallback } from 'react';

import type { PlatformServices } from '@/src/services/platform/platformServices';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';

import { type EventKey, findEvent, type ListedEvent } from '../services/listEvents';

/** Follows the event's sync state, and also finds an event outside the loaded pages. */
export function useEvent(key: EventKey | null): ListedEvent | null {
  return useDatabaseQuery(
    useCallback((services: PlatformServices) => key && findEvent(services, key), [key]),
  );
}
