import type { PDFPage } from '@cantoo/pdf-lib';

import type { Range, TimeLabel } from '../chartAxes';
import type { ChartSeries } from '../chartSeries';
import type { Limits } from '../limits';
import type { Readings } from '../readings';
import type { UtcOffsetLookup } from '../timeZone';
import type { LimitStatus, Quantity } from '../tripSummary';

export interface StatusContent {
  limitStatus: LimitStatus;
  title: string;
  description: string;
  warnings: string[];
}

export interface DetailsContent {
  title: string;
  rows: [label: string, value: string][];
}

export type TableCell = string | { text: string; isOutOfLimits: boolean };

export interface TableContent {
  title: string;
  /** Printed at the right of the title, or in place of a table without rows. */
  note: string;
  columnTitles: string[];
  rows: TableCell[][];
}

export interface ExcursionsContent extends Omit<TableContent, 'note'> {
  /** Describes the total, given how many of `rows` fit on the page. */
  describeTotal: (shownCount: number) => string;
}

export interface ChartContent {
  title: string;
  emptyText: string;
  quantity: Quantity;
  series: ChartSeries;
  limitRange: Range;
  timeRange: Range;
  timeLabels: TimeLabel[];
  formatValue: (value: number) => string;
}

export interface SummaryContent {
  status: StatusContent;
  trip: DetailsContent;
  logger: DetailsContent;
  statistics: TableContent;
  temperatureChart: ChartContent;
  humidityChart: ChartContent;
  excursions: ExcursionsContent;
  reviewLabels: string[];
  checksum: string;
}

export type TableColumn = 'number' | 'date' | 'time' | 'offset' | Quantity;

export interface DataTableContent {
  readings: Readings;
  limits: Limits;
  getOffsetSec: UtcOffsetLookup;
  columnTitles: Record<TableColumn, string>;
  /** Printed after a value that is out of limits. One word of ASCII letters. */
  markers: Record<'low' | 'high', string>;
}

/** Everything that a report prints, translated and formatted. */
export interface ReportContent {
  title: string;
  language: string;
  createdAt: Date;
  producer: string;
  shipmentLabel: string;
  shipmentId: string;
  /** Null selects the Coldtrail mark. */
  logo: PDFPage | null;
  formatPageNumber: (pageNumber: number, pageCount: number) => string;
  summary: SummaryContent;
  dataTable: DataTableContent;
}
