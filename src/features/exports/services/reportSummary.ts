import { getLimitRange, getSeriesRange } from '@/src/domain/chartAxes';
import { downsampleReadings } from '@/src/domain/downsampling';
import { countExcursions } from '@/src/domain/excursions';
import type {
  ChartContent,
  ExcursionsContent,
  StatusContent,
  SummaryContent,
  TableCell,
  TableContent,
} from '@/src/domain/pdf/reportContent';
import type { Quantity } from '@/src/domain/tripSummary';
import { describeExcursion, describeLimitStatus, describeWarning } from '@/src/utils/describeTrip';
import { listTimeLabels } from '@/src/utils/listTimeLabels';

import { NO_VALUE_TEXT, type ReportContext } from './reportContext';
import { describeLoggerDetails, describeTripDetails } from './reportDetails';

/** About one bucket for every 2 points of the plot's width. */
const CHART_BUCKET_COUNT = 240;
const MAX_TIME_LABEL_COUNT = 8;

/** Returns the texts and chart data of page 1. */
export async function describeSummary(
  context: ReportContext,
  csvSha256: string,
  yieldIfDue: () => Promise<void>,
): Promise<SummaryContent> {
  const { t } = context;
  const temperatureChart = describeChart(context, 'temperature');
  await yieldIfDue();
  const humidityChart = describeChart(context, 'humidity');
  await yieldIfDue();
  const excursions = describeExcursions(context);
  await yieldIfDue();
  return {
    status: describeStatus(context),
    trip: describeTripDetails(context),
    logger: describeLoggerDetails(context),
    statistics: describeStatistics(context),
    temperatureChart,
    humidityChart,
    excursions,
    reviewLabels: [t('report.review.by'), t('report.review.date'), t('report.review.decision')],
    checksum: `CSV SHA-256 ${csvSha256}`,
  };
}

function describeStatus({ session, t, formatters }: ReportContext): StatusContent {
  const { title, sentence } = describeLimitStatus(t, formatters, session);
  return {
    limitStatus: session.limitStatus,
    title,
    description: sentence,
    warnings: session.warnings.map((code) => describeWarning(t, formatters, code, session)),
  };
}

function describeStatistics(context: ReportContext): TableContent {
  const { t } = context;
  const columns = ['limits', 'min', 'max', 'mean', 'mkt', 'timeBelow', 'timeAbove'] as const;
  return {
    title: t('report.statistics.title'),
    note: t('report.statistics.note'),
    columnTitles: ['', ...columns.map((column) => t(`report.statistics.${column}`))],
    rows: [listStatisticsCells(context, 'temperature'), listStatisticsCells(context, 'humidity')],
  };
}

function listStatisticsCells(
  { session, t, formatters }: ReportContext,
  quantity: Quantity,
): TableCell[] {
  const { stats } = session;
  const { min, max, mean, mkt, fractionDigits } =
    quantity === 'temperature'
      ? { min: stats.minT, max: stats.maxT, mean: stats.meanT, mkt: stats.mktC, fractionDigits: 2 }
      : { min: stats.minH, max: stats.maxH, mean: stats.meanH, mkt: null, fractionDigits: 1 };
  const limitRange = getLimitRange(session.limits, quantity);
  const totals = session.excursionTotals[quantity];

  const formatValue = (value: number | null): string =>
    formatters.formatNumber(value, fractionDigits);
  const createExtremeCell = (value: number | null): TableCell => ({
    text: formatValue(value),
    isOutOfLimits: value !== null && (value < limitRange.min || value > limitRange.max),
  });
  const zeroDurationText = mean === null ? NO_VALUE_TEXT : t('report.statistics.none');
  const formatTotal = (durationSec: number): string =>
    durationSec === 0 ? zeroDurationText : formatters.formatDuration(durationSec);

  return [
    t(`report.quantities.${quantity}`),
    t('common.range', { low: formatValue(limitRange.min), high: formatValue(limitRange.max) }),
    createExtremeCell(min),
    createExtremeCell(max),
    formatValue(mean),
    formatValue(mkt),
    formatTotal(totals.low.durationSec),
    formatTotal(totals.high.durationSec),
  ];
}

function describeChart(context: ReportContext, quantity: Quantity): ChartContent {
  const { session, readings, t, formatters, getOffsetSec } = context;
  const options = { intervalSec: session.intervalSec, bucketCount: CHART_BUCKET_COUNT };
  const series = downsampleReadings(readings, quantity, options);
  // Both charts span the whole trip, also where one sensor failed at its start or end.
  const seriesRange = getSeriesRange(series, 'timeSec');
  const timeRange = {
    min: Math.min(seriesRange.min, readings.timesSec[0] ?? 0),
    max: Math.max(seriesRange.max, readings.timesSec.at(-1) ?? 0),
  };
  const labelOptions = { maxCount: MAX_TIME_LABEL_COUNT, formatters, getOffsetSec };
  return {
    title: t(`report.chart.titles.${quantity}`),
    emptyText: t('report.chart.empty'),
    quantity,
    series,
    limitRange: getLimitRange(session.limits, quantity),
    timeRange,
    timeLabels: listTimeLabels(timeRange, labelOptions),
    formatValue: (value) => formatters.formatNumber(value),
  };
}

function describeExcursions(context: ReportContext): ExcursionsContent {
  const { session, t, formatters, formatTime } = context;
  const totalCount = countExcursions(session.excursionTotals);
  const total = formatters.formatNumber(totalCount);
  const columns = ['type', 'start', 'end', 'duration', 'peak'] as const;
  return {
    title: t('report.excursions.title'),
    columnTitles: columns.map((column) => t(`report.excursions.${column}`)),
    rows: session.longestExcursions.map((excursion) => [
      describeExcursion(t, excursion),
      formatTime(excursion.startAt),
      formatTime(excursion.endAt),
      formatters.formatDuration(excursion.durationSec),
      formatters.formatReading(excursion.quantity, excursion.peak),
    ]),
    describeTotal(shownCount) {
      if (totalCount === 0) {
        return t('report.excursions.none');
      }
      return shownCount < totalCount
        ? t('report.excursions.longest', { shownCount, total })
        : t('report.excursions.total', { total });
    },
  };
}
