import { getFormatters } from '../formatters';

const english = getFormatters({ language: 'en', timeZone: 'Europe/Berlin' });
const german = getFormatters({ language: 'de', timeZone: 'Europe/Berlin' });

test('numbers use the separators of the language', () => {
  expect(english.formatNumber(56_000.5)).toBe('56,000.5');
  expect(german.formatNumber(56_000.5)).toBe('56.000,5');
});

test('a value that rounds to zero has no sign', () => {
  expect(english.formatTemperature(-0.004, 2)).toBe('0.00 °C');
});

test('the smallest negative reading keeps its sign', () => {
  expect(english.formatTemperature(-0.01, 2)).toBe('-0.01 °C');
});

test('a missing value is a dash without a unit', () => {
  expect(english.formatHumidity(null)).toBe('–');
});

test('a range is written with a word, so that negative limits stay readable', () => {
  expect(german.formatTemperatureRange(-25, -15)).toBe('-25 bis -15 °C');
});

test.each([
  [0, '0 s'],
  [47, '47 s'],
  [90, '1 min 30 s'],
  [3630, '1 h'],
  [24_600, '6 h 50 min'],
  [604_500, '6 d 23 h 55 min'],
])('a duration of %d s is "%s"', (durationSec, expectedText) => {
  expect(english.formatDuration(durationSec)).toBe(expectedText);
});

test.each([
  [30, '30 s'],
  [3600, '60 min'],
])('an interval of %d s is "%s"', (intervalSec, expectedText) => {
  expect(english.formatInterval(intervalSec)).toBe(expectedText);
});

test.each([
  [46, '1 kB'],
  [138_000, '138 kB'],
  [999_500, '1.0 MB'],
  [3_800_000, '3.8 MB'],
])('a size of %d bytes is "%s"', (sizeBytes, expectedText) => {
  expect(english.formatByteSize(sizeBytes)).toBe(expectedText);
});

test.each([
  ['2027-01-10T23:00:00Z', 'today, 00:00'],
  ['2027-01-10T22:59:00Z', 'yesterday, 23:59'],
  ['2027-01-09T22:59:00Z', '9 Jan 2027, 23:59'],
  ['2027-01-12T08:00:00Z', '12 Jan 2027, 09:00'],
])('on the morning of 11 January in Berlin, %s is "%s"', (time, expectedText) => {
  expect(english.formatRelativeTimeFrom(time, Date.parse('2027-01-11T08:41:00Z'))).toBe(
    expectedText,
  );
});

test('a day of 23 hours is still yesterday just after midnight', () => {
  const nowMs = Date.parse('2026-03-30T00:30:00+02:00');

  expect(english.formatDayFrom('2026-03-29T12:00:00+02:00', nowMs)).toBe('Yesterday');
});

test('the zone name follows summer time and the language', () => {
  expect(english.formatZoneName('2026-07-01T00:00:00Z')).toBe('CEST');
  expect(german.formatZoneName('2026-01-01T00:00:00Z')).toBe('MEZ');
});

test('the region of the phone applies if it has the same language', () => {
  const { formatDate } = getFormatters({ language: 'en', timeZone: 'UTC', localeTag: 'en-US' });

  expect(formatDate('2027-01-04T12:00:00Z')).toBe('Jan 4, 2027');
});

test('the region of the phone is ignored if it has another language', () => {
  const { formatNumber } = getFormatters({ language: 'en', timeZone: 'UTC', localeTag: 'fr-FR' });

  expect(formatNumber(1234.5)).toBe('1,234.5');
});
