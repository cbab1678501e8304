import type { TFunction } from 'i18next';

import { escapeAuditText } from '@/src/domain/auditChain';
import { parseDetail, type StoredDetail } from '@/src/domain/auditDetail';
import { getEventTimeMs } from '@/src/domain/auditEvent';
import { describeSettingChange } from '@/src/utils/describeAuditEvent';
import type { Formatters } from '@/src/utils/formatters';

import type { ListedEvent } from '../services/listEvents';

export interface Fact {
  label: string;
  value: string;
}

/** The value is absent if the event does not have that fact. */
type OptionalFact = [label: string, value: string | null | undefined];

function toFacts(facts: OptionalFact[]): Fact[] {
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function formatIfSet<Value>(
  value: Value | undefined,
  format: (value: Value) => string,
): string | undefined {
  return value === undefined ? undefined : format(value);
}

function listDetailFacts(t: TFunction, formatters: Formatters, detail: StoredDetail): Fact[] {
  const { formatNumber } = formatters;
  const { limits, receivedCount = 0 } = detail;
  return toFacts([
    [t('audit.details.interval'), formatIfSet(detail.intervalSec, formatters.formatInterval)],
    [
      t('audit.details.temperatureLimits'),
      limits && formatters.formatTemperatureRange(limits.tempLowC, limits.tempHighC),
    ],
    [
      t('audit.details.humidityLimits'),
      limits && formatters.formatHumidityRange(limits.rhLow, limits.rhHigh),
    ],
    [t('audit.details.completedSteps'), formatIfSet(detail.completedSteps?.length, formatNumber)],
    [
      t('audit.details.isRegistrationKnown'),
      formatIfSet(detail.isRegistrationKnown, (value) => t(`audit.details.answers.${value}`)),
    ],
    [
      t('audit.details.wasExtracted'),
      formatIfSet(detail.wasExtracted, (value) => t(`audit.details.answers.${value}`)),
    ],
    [
      t('audit.details.readings'),
      formatIfSet(detail.expectedCount, (expectedCount) =>
        t('audit.details.readingsOfTotal', {
          received: formatNumber(receivedCount),
          expected: formatNumber(expectedCount),
        }),
      ),
    ],
    [t('audit.details.unsavedReadings'), formatIfSet(detail.unsavedRecordCount, formatNumber)],
    [t('audit.details.attempts'), formatIfSet(detail.attempts, formatNumber)],
    [t('audit.details.unsentFiles'), formatIfSet(detail.unsentFileCount, formatNumber)],
  ]);
}

/** `summary` says who did what. `proof` holds the long values that an auditor compares. */
export function listEventFacts(
  t: TFunction,
  formatters: Formatters,
  event: ListedEvent,
): { summary: Fact[]; proof: Fact[] } {
  const detail = parseDetail(event.detail);
  const { formatDate, formatTimeWithSeconds, formatZoneName } = formatters;
  const timeMs = getEventTimeMs(event);
  const time = `${formatDate(timeMs)}, ${formatTimeWithSeconds(timeMs)}`;

  return {
    summary: [
      ...toFacts([
        [t('audit.details.time'), `${time} ${formatZoneName(timeMs)}`],
        [t('audit.details.user'), event.userEmail],
        [t('audit.details.shipment'), event.shipmentId],
        [t('audit.details.logger'), event.mac],
      ]),
      ...(detail.changes ?? []).map((change) => describeSettingChange(t, formatters, change)),
      ...listDetailFacts(t, formatters, detail),
    ],
    proof: toFacts([
      [t('audit.details.rawShipmentLabel'), formatIfSet(detail.rawShipmentLabel, escapeAuditText)],
      [t('audit.details.rawMacLabel'), formatIfSet(detail.rawMacLabel, escapeAuditText)],
      [t('audit.details.file'), detail.fileName],
      [t('audit.details.fileHash'), detail.sha256],
      [t('audit.details.hash'), event.hash],
      [t('audit.details.previousHash'), event.previousHash],
      [t('audit.details.installation'), event.installationId],
      [t('audit.details.appVersion'), event.appVersion],
    ]),
  };
}
