import type { TFunction } from 'i18next';

import { parseDetail, type StoredDetail } from '@/src/domain/auditDetail';
import type { AuditEvent, SettingChange } from '@/src/domain/auditEvent';
import type { ErrorCode } from '@/src/domain/errors';
import { audit } from '@/src/i18n/locales/en/audit';
import { errors } from '@/src/i18n/locales/en/errors';

import { describeErrorCode } from './describeError';
import type { Formatters } from './formatters';

type ActionName = keyof typeof audit.actions;

const EXPORT_ACTIONS: Record<string, ActionName> = {
  save: 'saveFile',
  rebuild: 'rebuildFile',
  copy: 'copyFile',
  auditLog: 'exportAuditLog',
};

export interface EventDescription {
  title: string;
  /** Why the action failed. */
  errorText: string | null;
}

function isKeyOf<Table extends object>(table: Table, key: PropertyKey): key is keyof Table {
  return Object.hasOwn(table, key);
}

function getActionName({ type }: AuditEvent, detail: StoredDetail): ActionName {
  switch (type) {
    case 'reset':
      return detail.command === 'erase' ? 'erase' : 'factoryReset';
    case 'extract':
      return detail.isResume ? 'resumeExtract' : 'extract';
    case 'export':
      return EXPORT_ACTIONS[detail.action ?? 'save'] ?? 'saveFile';
    case 'upload':
      return detail.action === 'retry' ? 'retryUpload' : 'upload';
    case 'remove':
      return detail.reason === 'replaced' ? 'replace' : 'remove';
    case 'signIn':
      return detail.method === 'offline' ? 'signInOffline' : 'signIn';
    default:
      return type;
  }
}

function formatSettingValue(
  t: TFunction,
  formatters: Formatters,
  key: string,
  value: SettingChange['newValue'],
): string {
  if (typeof value === 'number') {
    if (key === 'defaultIntervalSec') {
      return formatters.formatInterval(value);
    }
    return key.startsWith('rh')
      ? formatters.formatHumidity(value)
      : formatters.formatTemperature(value);
  }
  if (!value) {
    return t('audit.settingValues.default');
  }
  if (key === 'logoPath') {
    return t('audit.settingValues.customLogo');
  }
  const isChoice = key !== 'reportTitle' && isKeyOf(audit.settingValues, value);
  return isChoice ? t(`audit.settingValues.${value}`) : t('audit.quotedText', { text: value });
}

/** Returns, for example, the label "Upper limit" and the value "10 °C → 8 °C". */
export function describeSettingChange(
  t: TFunction,
  formatters: Formatters,
  { key, oldValue, newValue }: SettingChange,
): { label: string; value: string } {
  return {
    label: isKeyOf(audit.settingNames, key) ? t(`audit.settingNames.${key}`) : key,
    value: [oldValue, newValue]
      .map((value) => formatSettingValue(t, formatters, key, value))
      .join(' → '),
  };
}

function describeTitle(
  t: TFunction,
  formatters: Formatters,
  event: AuditEvent,
  detail: StoredDetail,
): string {
  const actionName = getActionName(event, detail);
  const { kind = '', receivedCount, changes = [] } = detail;
  if (event.outcome !== 'success') {
    const action = t(`audit.actions.${actionName}.name`, { kind });
    return t(`audit.outcomes.${event.outcome}`, { action });
  }
  if (event.type === 'extract' && receivedCount !== undefined) {
    const number = formatters.formatNumber(receivedCount);
    return t('audit.readingsExtracted', { count: receivedCount, number });
  }
  if (changes[0] !== undefined && changes.length === 1) {
    const { label, value } = describeSettingChange(t, formatters, changes[0]);
    return `${label}: ${value}`;
  }
  return t(`audit.actions.${actionName}.success`, { kind });
}

/** Says what happened in the user's words, as in "2,016 readings extracted". */
export function describeAuditEvent(
  t: TFunction,
  formatters: Formatters,
  event: AuditEvent,
): EventDescription {
  const detail = parseDetail(event.detail);
  const { errorCode = '', errorParameters } = detail;
  const code: ErrorCode | null = isKeyOf(errors, errorCode) ? errorCode : null;
  return {
    title: describeTitle(t, formatters, event, detail),
    errorText:
      event.outcome === 'failure' && code ? describeErrorCode(t, code, errorParameters) : null,
  };
}
