import { useEffect, useEffectEvent, useState } from 'react';

import { type AppError, toAppError } from '@/src/domain/errors';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import { useServices } from '@/src/shared/hooks/useServices';

import { loadReadingPage, type ReadingRow } from '../services/tripReadings';

/** As in the PDF's data table. */
export const READINGS_PER_PAGE = 50;

interface ReadingPage {
  /** Null until the first page is loaded. A page stays until the next one replaces it. */
  rows: ReadingRow[] | null;
  error: AppError | null;
}

export function useReadingPage(session: SessionRow, pageIndex: number): ReadingPage {
  const services = useServices();
  const [page, setPage] = useState<ReadingPage>({ rows: null, error: null });
  const startSeq = pageIndex * READINGS_PER_PAGE;
  const count = Math.min(READINGS_PER_PAGE, session.receivedCount - startSeq);
  // Every commit gives a new `session` object, which is no reason to read the files again.
  const loadRows = useEffectEvent(() => loadReadingPage(services, session, { startSeq, count }));

  useEffect(() => {
    let isCurrent = true;
    loadRows().then(
      (rows) => isCurrent && setPage({ rows, error: null }),
      (error: unknown) => isCurrent && setPage({ rows: null, error: toAppError(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [session.id, startSeq, count]);

  return page;
}
