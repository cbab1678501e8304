import { useCallback } from 'react';

import type { ChartSeries } from '@/src/domain/chartSeries';
import type { Quantity } from '@/src/domain/tripSummary';
import { listTripEvents } from '@/src/features/audit/services/listTripEvents';
import { listSessionFiles } from '@/src/features/exports/services/exportFileRows';
import type { AuditEventRow } from '@/src/services/db/schema/auditEvents';
import type { ExportFileRow } from '@/src/services/db/schema/exportFiles';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { useDatabaseQuery } from '@/src/shared/hooks/useDatabaseQuery';

import { findSession } from '../services/sessionRows';
import { findChartSeries } from '../services/sessionSummary';

export interface SessionDetail {
  session: SessionRow;
  files: ExportFileRow[];
  chartSeries: Record<Quantity, ChartSeries> | null;
  events: AuditEventRow[];
}

/** Reads no chunk file, so its cost does not depend on the reading count. */
export function findSessionDetail(
  services: PlatformServices,
  sessionId: string,
): SessionDetail | null {
  const session = findSession(services, sessionId);
  if (session === null) {
    return null;
  }
  return {
    session,
    files: listSessionFiles(services, sessionId),
    chartSeries: findChartSeries(services, sessionId),
    events: listTripEvents(services, { sessionId, loggerId: session.loggerId }),
  };
}

export function useSessionDetail(sessionId: string): SessionDetail | null {
  return useDatabaseQuery(
    useCallback((services) => findSessionDetail(services, sessionId), [sessionId]),
  );
}
