import { createRecords, createTrip } from '@/dev/fixtures/trip';
import { LIMIT_PRESETS } from '@/src/domain/limits';
import { summarizeTrip } from '@/src/domain/summarizeTrip';
import { i18n } from '@/src/i18n';

import { describeLimitStatus, describeWarning } from '../describeTrip';
import { getFormatters } from '../formatters';

const PHONE_CLOCK_SEC = 1_767_225_600;
const TRANSFER = { receivedCount: 1200, expectedCount: 56_000, phoneClockSec: PHONE_CLOCK_SEC };

function getTranslation(language = 'en') {
  return [i18n.getFixedT(language), getFormatters({ language, timeZone: 'UTC' })];
}

function describeStatus(temperaturesC, language = 'en') {
  const limits = LIMIT_PRESETS.chilled;
  const summary = summarizeTrip(createTrip(createRecords({ temperaturesC })), limits);
  const { title, sentence } = describeLimitStatus(...getTranslation(language), {
    ...summary,
    limits,
  });
  return `${title}: ${sentence}`.replace(/\s/g, ' ');
}

test.each([
  [[5, 5], 'Within limits: Every reading is within the limits.'],
  [[5, 9, 9, 5], 'Out of limits: Above 8 °C once, for 10 min.'],
  [[5, 9, 1, 5], 'Out of limits: Above 8 °C once, for 5 min. Below 2 °C once, for 5 min.'],
  [[9, 5, 9], 'Out of limits at start or end only: Above 8 °C 2 times, for 10 min in total.'],
  [[], 'Incomplete data: There is nothing to compare with the limits.'],
])('temperatures %j read "%s"', (temperaturesC, expected) => {
  expect(describeStatus(temperaturesC)).toBe(expected);
});

test('the status is translated', () => {
  expect(describeStatus([5, 9, 5], 'de')).toBe('Grenzwerte verletzt: Einmal über 8 °C, für 5 min.');
});

test.each([
  [PHONE_CLOCK_SEC + 480, /8\smin ahead/],
  [PHONE_CLOCK_SEC - 480, /8\smin behind/],
])('clockDrift shows the difference for a logger clock of %i', (loggerClockSec, expected) => {
  const text = describeWarning(...getTranslation(), 'clockDrift', { ...TRANSFER, loggerClockSec });

  expect(text).toMatch(expected);
});

test('partialTransfer says how many readings were received', () => {
  expect(describeWarning(...getTranslation(), 'partialTransfer', TRANSFER)).toBe(
    'Only 1,200 of 56,000 readings were received.',
  );
});
