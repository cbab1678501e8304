import { eq } from 'drizzle-orm';

import type { ChartSeries } from '@/src/domain/chartSeries';
import { selectLongestExcursions } from '@/src/domain/excursions';
import type { Quantity, TripSummary } from '@/src/domain/tripSummary';
import { sessionCharts, type SessionRow } from '@/src/services/db/schema/sessions';
import { runTransaction } from '@/src/services/db/transactions';
import type { PlatformServices } from '@/src/services/platform/platformServices';

import { updateSession } from './sessionRows';

type SessionChartSeries = Record<Quantity, ChartSeries>;

export const EMPTY_SUMMARY = {
  firstReadingAt: null,
  lastReadingAt: null,
  stats: null,
  limitStatus: null,
  warnings: [],
  excursionTotals: null,
  longestExcursions: [],
} satisfies Partial<SessionRow>;

export function saveSessionSummary(
  services: PlatformServices,
  sessionId: string,
  { excursions, ...summary }: TripSummary,
  series: SessionChartSeries,
): SessionRow {
  return runTransaction(services, () => {
    services.database
      .insert(sessionCharts)
      .values({ sessionId, series })
      .onConflictDoUpdate({ target: sessionCharts.sessionId, set: { series } })
      .run();
    const longestExcursions = selectLongestExcursions(excursions);
    return updateSession(services, sessionId, { ...summary, longestExcursions });
  });
}

export function clearSessionSummary(services: PlatformServices, sessionId: string): void {
  runTransaction(services, () => {
    services.database.delete(sessionCharts).where(eq(sessionCharts.sessionId, sessionId)).run();
    updateSession(services, sessionId, EMPTY_SUMMARY);
  });
}

/** Returns null until the session has a summary. */
export function findChartSeries(
  services: PlatformServices,
  sessionId: string,
): SessionChartSeries | null {
  const row = services.database
    .select()
    .from(sessionCharts)
    .where(eq(sessionCharts.sessionId, sessionId))
    .get();
  return row?.series ?? null;
}
