import { MS_PER_SECOND, SECONDS_PER_DAY, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from './units';

/** No time zone changes its offset twice within this span. */
const SPAN_SEC = 7 * SECONDS_PER_DAY;

/** Returns the seconds to add to the Unix time `timeSec` to get the local time. */
export type UtcOffsetLookup = (timeSec: number) => number;

interface OffsetSpan {
  startOffsetSec: number;
  endOffsetSec: number;
  /** The first second at `endOffsetSec`. */
  transitionSec: number;
}

/** `Intl` is too slow to call for each reading, so the lookup asks it about once per week of data. */
export function createUtcOffsetLookup(timeZone: string): UtcOffsetLookup {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
    hour12: false,
  });
  const spans = new Map<number, OffsetSpan>();

  return (timeSec) => {
    const spanIndex = Math.floor(timeSec / SPAN_SEC);
    let span = spans.get(spanIndex);
    if (span === undefined) {
      span = measureSpan(formatter, spanIndex * SPAN_SEC);
      spans.set(spanIndex, span);
    }
    return timeSec < span.transitionSec ? span.startOffsetSec : span.endOffsetSec;
  };
}

/** Returns for example `+01:00`. */
export function formatUtcOffset(offsetSec: number): string {
  const hours = Math.floor(Math.abs(offsetSec) / SECONDS_PER_HOUR);
  const minutes = Math.floor((Math.abs(offsetSec) % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const sign = offsetSec < 0 ? '-' : '+';
  return `${sign}${String(hours).padStart(2, '0')}:${String(minutes).padStart(2, '0')}`;
}

/** Returns for example `2026-10-25 02:30 UTC+01:00`. */
export function formatZonedTime(timeSec: number, getOffsetSec: UtcOffsetLookup): string {
  const offsetSec = getOffsetSec(timeSec);
  const isoTime = new Date((timeSec + offsetSec) * MS_PER_SECOND).toISOString();
  return `${isoTime.slice(0, 10)} ${isoTime.slice(11, 16)} UTC${formatUtcOffset(offsetSec)}`;
}

function measureSpan(formatter: Intl.DateTimeFormat, startSec: number): OffsetSpan {
  let beforeSec = startSec;
  let afterSec = startSec + SPAN_SEC;
  const startOffsetSec = measureOffsetSec(formatter, beforeSec);
  const endOffsetSec = measureOffsetSec(formatter, afterSec);
  while (startOffsetSec !== endOffsetSec && afterSec - beforeSec > 1) {
    const middleSec = Math.floor((beforeSec + afterSec) / 2);
    if (measureOffsetSec(formatter, middleSec) === startOffsetSec) {
      beforeSec = middleSec;
    } else {
      afterSec = middleSec;
    }
  }
  return { startOffsetSec, endOffsetSec, transitionSec: afterSec };
}

/** Parses the output of `format`, because `formatToParts` is unreliable on Hermes. */
function measureOffsetSec(formatter: Intl.DateTimeFormat, timeSec: number): number {
  const text = formatter.format(timeSec * MS_PER_SECOND);
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0, second = 0] =
    text.match(/\d+/g)?.map(Number) ?? [];
  // With hour12 off, some engines write midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) / MS_PER_SECOND - timeSec;
}
