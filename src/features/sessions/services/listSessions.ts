import { and, desc, inArray, type SQL, sql } from 'drizzle-orm';

import { type ExportFileRow, exportFiles } from '@/src/services/db/schema/exportFiles';
import { type SessionRow, sessions } from '@/src/services/db/schema/sessions';
import { buildSearchCondition } from '@/src/services/db/searchCondition';
import type { PlatformServices } from '@/src/services/platform/platformServices';

export type SessionFilter = 'all' | 'notInLimits' | 'notUploaded';

export interface SessionListItem extends SessionRow {
  /** The CSV comes before the PDF. */
  files: ExportFileRow[];
}

interface SessionQuery {
  search: string;
  filter: SessionFilter;
  limit: number;
}

// The values are literals, because SQLite picks a partial index only for literals.
const FILTER_CONDITIONS: Record<SessionFilter, SQL | undefined> = {
  all: undefined,
  notInLimits: sql`limit_status <> 'withinLimits'`,
  notUploaded: sql`${sessions.id} IN (
    SELECT session_id FROM ${exportFiles} WHERE upload_state IN ('Pending', 'Uploading', 'Failed')
  )`,
};

/** Returns the newest sessions first. */
export function listSessions(
  services: PlatformServices,
  { search, filter, limit }: SessionQuery,
): SessionListItem[] {
  const rows = services.database
    .select()
    .from(sessions)
    .where(and(FILTER_CONDITIONS[filter], buildSearchCondition(sessions, search)))
    // The row id orders sessions that started in the same millisecond.
    .orderBy(desc(sessions.startedAt), desc(sql`rowid`))
    .limit(limit)
    .all();
  const sessionIds = rows.map((session) => session.id);
  const files = services.database
    .select()
    .from(exportFiles)
    .where(inArray(exportFiles.sessionId, sessionIds))
    .orderBy(exportFiles.kind)
    .all();

  const filesBySessionId = Object.groupBy(files, (file) => file.sessionId);
  return rows.map((session) => ({ ...session, files: filesBySessionId[session.id] ?? [] }));
}
