import type { TFunction } from 'i18next';

import type { Readings } from '@/src/domain/readings';
import {
  createUtcOffsetLookup,
  formatZonedTime,
  type UtcOffsetLookup,
} from '@/src/domain/timeZone';
import type { ExcursionTotals, LimitStatus, Statistics } from '@/src/domain/tripSummary';
import { MS_PER_SECOND } from '@/src/domain/units';
import { i18n } from '@/src/i18n';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import { type Formatters, getFormatters } from '@/src/utils/formatters';

export const NO_VALUE_TEXT = '–';

interface SummarizedSession extends SessionRow {
  stats: Statistics;
  limitStatus: LimitStatus;
  excursionTotals: ExcursionTotals;
}

/** A session with the texts and formats of its own language and time zone. */
export interface ReportContext {
  session: SummarizedSession;
  readings: Readings;
  t: TFunction;
  formatters: Formatters;
  getOffsetSec: UtcOffsetLookup;
  /** Takes an ISO 8601 time, and prints it with its UTC offset. */
  formatTime: (isoTime: string | null) => string;
}

export function createReportContext(session: SessionRow, readings: Readings): ReportContext {
  const { stats, limitStatus, excursionTotals, language, timeZone } = session;
  if (stats === null || limitStatus === null || excursionTotals === null) {
    throw new Error(`Session ${session.id} has no summary`);
  }
  const getOffsetSec = createUtcOffsetLookup(timeZone);
  return {
    session: { ...session, stats, limitStatus, excursionTotals },
    readings,
    t: i18n.getFixedT(language),
    formatters: getFormatters({ language, timeZone }),
    getOffsetSec,
    formatTime: (isoTime) =>
      isoTime === null
        ? NO_VALUE_TEXT
        : formatZonedTime(Date.parse(isoTime) / MS_PER_SECOND, getOffsetSec),
  };
}
