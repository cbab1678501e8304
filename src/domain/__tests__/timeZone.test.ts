import { createUtcOffsetLookup, formatZonedTime } from '../timeZone';

test.each([
  ['UTC', '2026-01-01T00:00:00Z', '2026-01-01 00:00 UTC+00:00'],
  ['Europe/Berlin', '2026-03-29T00:59:59Z', '2026-03-29 01:59 UTC+01:00'],
  ['Europe/Berlin', '2026-03-29T01:00:00Z', '2026-03-29 03:00 UTC+02:00'],
  ['Europe/Berlin', '2026-10-25T00:30:00Z', '2026-10-25 02:30 UTC+02:00'],
  ['Europe/Berlin', '2026-10-25T01:30:00Z', '2026-10-25 02:30 UTC+01:00'],
  ['America/St_Johns', '2026-01-01T00:00:00Z', '2025-12-31 20:30 UTC-03:30'],
  ['Asia/Kathmandu', '2026-01-01T00:00:00Z', '2026-01-01 05:45 UTC+05:45'],
  ['Australia/Lord_Howe', '2026-04-04T15:00:00Z', '2026-04-05 01:30 UTC+10:30'],
])('in %s, %s is %s', (timeZone, isoTime, expectedText) => {
  const timeSec = Date.parse(isoTime) / 1000;

  expect(formatZonedTime(timeSec, createUtcOffsetLookup(timeZone))).toBe(expectedText);
});
