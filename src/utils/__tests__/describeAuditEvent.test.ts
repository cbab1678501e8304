import { i18n } from '@/src/i18n';

import { describeAuditEvent } from '../describeAuditEvent';
import { getFormatters } from '../formatters';

function describeEvent(type, outcome, detail, language = 'en') {
  const event = { type, outcome, detail: JSON.stringify(detail) };
  const formatters = getFormatters({ language, timeZone: 'UTC' });
  return describeAuditEvent(i18n.getFixedT(language), formatters, event);
}

test.each([
  ['extract', 'success', { receivedCount: 2016 }, '2,016 readings extracted'],
  ['extract', 'success', { receivedCount: 1 }, '1 reading extracted'],
  ['extract', 'cancelled', {}, 'Extraction cancelled'],
  ['reset', 'started', { command: 'erase' }, 'Erasing started'],
  ['export', 'success', { action: 'save', kind: 'CSV' }, 'CSV saved'],
  ['upload', 'failure', { action: 'upload', kind: 'PDF' }, 'PDF upload failed'],
  ['remove', 'success', { reason: 'replaced' }, 'Logger replaced'],
  ['signIn', 'success', { method: 'offline' }, 'Signed in without a network'],
])('describeAuditEvent words %s, %s, %j as "%s"', (type, outcome, detail, title) => {
  expect(describeEvent(type, outcome, detail).title).toBe(title);
});

test.each([
  ['tempHighC', 10, 8, 'Upper limit: 10 °C → 8 °C'],
  ['defaultIntervalSec', 300, 30, 'Default interval: 5 min → 30 s'],
  ['reportTitle', '', 'dark', 'Report title: Default → “dark”'],
  ['appearance', 'system', 'dark', 'Appearance: System → Dark'],
])('describeAuditEvent gives the old and new value of %s', (key, oldValue, newValue, title) => {
  const detail = { changes: [{ key, oldValue, newValue }] };

  expect(describeEvent('settings', 'success', detail).title).toBe(title);
});

test('describeAuditEvent gives the reason for a failure', () => {
  const { errorText } = describeEvent('signIn', 'failure', { errorCode: 'invalidCredentials' });

  expect(errorText).toBe('Invalid credentials');
});

test('describeAuditEvent ignores an error code from another version of the app', () => {
  expect(describeEvent('signIn', 'failure', { errorCode: 'fromTheFuture' }).errorText).toBeNull();
});

test('describeAuditEvent words an event whose detail is unreadable', () => {
  expect(describeEvent('settings', 'success', { changes: 7 }).title).toBe('Settings changed');
});

test('describeAuditEvent formats numbers in the given language', () => {
  const { title } = describeEvent('extract', 'success', { receivedCount: 2016 }, 'de');

  expect(title).toBe('2.016 Messwerte ausgelesen');
});
