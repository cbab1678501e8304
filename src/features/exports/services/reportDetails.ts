import type { DetailsContent } from '@/src/domain/pdf/reportContent';
import { MS_PER_SECOND } from '@/src/domain/units';
import { describeClockDifference } from '@/src/utils/describeTrip';

import { NO_VALUE_TEXT, type ReportContext } from './reportContext';

export function describeTripDetails(context: ReportContext): DetailsContent {
  const { session, t, formatters, formatTime } = context;
  return {
    title: t('report.trip.title'),
    rows: [
      [t('report.trip.firstReading'), formatTime(session.firstReadingAt)],
      [t('report.trip.lastReading'), formatTime(session.lastReadingAt)],
      [t('report.trip.duration'), describeDuration(context)],
      [t('report.trip.interval'), formatters.formatInterval(session.intervalSec)],
      [t('report.trip.registered'), formatTime(session.deployedAt)],
      [t('report.trip.registeredBy'), session.deployedByEmail ?? t('report.unknown')],
      [t('report.trip.extracted'), formatTime(session.startedAt)],
      [t('report.trip.extractedBy'), session.userEmail],
    ],
  };
}

export function describeLoggerDetails(context: ReportContext): DetailsContent {
  const { session, t, formatters } = context;
  const { formatNumber, formatPercent } = formatters;
  const { batteryPercent } = session;
  const modelAndFirmware = [session.model, session.firmware].filter(Boolean).join(', ');
  const receivedCount = t('report.logger.countOf', {
    part: formatNumber(session.receivedCount),
    total: formatNumber(session.expectedCount),
  });
  return {
    title: t('report.logger.title'),
    rows: [
      [t('report.logger.mac'), session.mac],
      [t('report.logger.model'), modelAndFirmware || NO_VALUE_TEXT],
      [
        t('report.logger.battery'),
        batteryPercent === null ? NO_VALUE_TEXT : formatPercent(batteryPercent),
      ],
      [
        t('report.logger.clockDifference'),
        describeClockDifference(t, formatters, session) ?? NO_VALUE_TEXT,
      ],
      [t('report.logger.received'), receivedCount],
      [t('report.logger.outOfLimits'), formatNumber(session.stats.outOfRangeCount)],
      [t('report.logger.timeZone'), session.timeZone],
      [t('report.logger.sessionId'), session.id],
    ],
  };
}

function describeDuration({ session, formatters }: ReportContext): string {
  if (session.firstReadingAt === null || session.lastReadingAt === null) {
    return NO_VALUE_TEXT;
  }
  const durationMs = Date.parse(session.lastReadingAt) - Date.parse(session.firstReadingAt);
  return formatters.formatDuration(durationMs / MS_PER_SECOND);
}
