import type { ReportContent } from '@/src/domain/pdf/reportContent';
import { type ReportPdf, writeReport } from '@/src/domain/pdf/writeReport';
import type { Readings } from '@/src/domain/readings';
import { loadLogoPage } from '@/src/features/settings/services/logoStore';
import type { SessionRow } from '@/src/services/db/schema/sessions';
import type { PlatformServices } from '@/src/services/platform/platformServices';
import { createYieldPoint } from '@/src/services/platform/yieldPoint';

import { createReportContext } from './reportContext';
import { describeSummary } from './reportSummary';

type ReportServices = Pick<
  PlatformServices,
  'clock' | 'crashReporter' | 'files' | 'lifecycle' | 'reportAssets'
>;

interface ReportRequest {
  /** Must have its summary fields set. */
  session: SessionRow;
  readings: Readings;
  csvSha256: string;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Reads neither the settings nor the time of day, so the same session gives the same bytes. */
export async function buildReportPdf(
  services: ReportServices,
  { session, readings, csvSha256, onProgress }: ReportRequest,
): Promise<ReportPdf> {
  const yieldIfDue = createYieldPoint(services);
  const context = createReportContext(session, readings);
  const { t, getOffsetSec } = context;
  await yieldIfDue();

  // i18next is too slow to call for each of a thousand pages.
  const pageTemplate = t('report.page', { pageNumber: '#', pageCount: '*' });
  const content: ReportContent = {
    title: session.reportTitle || t('report.defaultTitle'),
    language: session.language,
    createdAt: new Date(session.startedAt),
    producer: `Coldtrail ${session.appVersion}`,
    shipmentLabel: t('report.shipment'),
    shipmentId: session.shipmentId,
    logo: await loadSessionLogo(services, session),
    formatPageNumber: (pageNumber, pageCount) =>
      `${session.shipmentId} · ` +
      pageTemplate.replace('#', String(pageNumber)).replace('*', String(pageCount)),
    summary: await describeSummary(context, csvSha256, yieldIfDue),
    dataTable: {
      readings,
      limits: session.limits,
      getOffsetSec,
      columnTitles: {
        number: t('report.table.number'),
        date: t('report.table.date'),
        time: t('report.table.time'),
        offset: t('report.table.offset'),
        temperature: t('report.quantities.temperature'),
        humidity: t('report.quantities.humidity'),
      },
      markers: { low: t('report.table.low'), high: t('report.table.high') },
    },
  };

  const fontFiles = await services.reportAssets.loadFonts();
  return writeReport(content, { fontFiles, yieldIfDue, onProgress });
}

/** Falls back to the Coldtrail mark, so that a missing or corrupt logo cannot fail the report. */
async function loadSessionLogo(
  services: ReportServices,
  { logoPath }: SessionRow,
): Promise<ReportContent['logo']> {
  try {
    return logoPath === null ? null : await loadLogoPage(services, logoPath);
  } catch (error) {
    services.crashReporter.reportError(error);
    return null;
  }
}
