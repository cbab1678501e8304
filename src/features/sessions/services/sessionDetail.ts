import { eq } from 'drizzle-orm';

import type { ChartSeries } from '@/src/domain/chartSeries';
import type { Quantity } from '@/src/domain/tripSummary';
import { listTripEvents } from '@/src/features/audit/services/listTripEvents';
import type { AuditEventRow } from '@/src/services/db/schema/auditEvents';
import { type ExportFileRow, exportFiles } from '@/src/services/db/schema/exportFiles';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { findSession } from './sessionRows';
import { findChartSeries } from './sessionSummary';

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
    files: services.database
      .select()
      .from(exportFiles)
      .where(eq(exportFiles.sessionId, sessionId))
      .orderBy(exportFiles.kind)
      .all(),
    chartSeries: findChartSeries(services, sessionId),
    events: listTripEvents(services, { sessionId, loggerId: session.loggerId }),
  };
}
