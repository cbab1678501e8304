import type { TFunction } from 'i18next';

import { MS_PER_DAY } from '@/src/domain/units';

/** An ISO 8601 text, or Unix time in milliseconds. */
type Time = string | number;

export interface DateFormatters {
  /** "09:41". */
  formatTime: (time: Time) => string;
  /** "09:41:30". */
  formatTimeWithSeconds: (time: Time) => string;
  /** "4 Jan". */
  formatShortDate: (time: Time) => string;
  /** "4 Jan 2027". */
  formatDate: (time: Time) => string;
  /** "4 Jan 2027, 09:41". */
  formatDateTime: (time: Time) => string;
  /** "CET", or "GMT-5" where the locale has no abbreviation. */
  formatZoneName: (time: Time) => string;
  /** "Today", "Yesterday" or "Mon, 4 Jan 2027", as seen at `nowMs`. */
  formatDayFrom: (time: Time, nowMs: number) => string;
  /** "today, 09:41", "yesterday, 18:02" or "4 Jan 2027, 09:41", as seen at `nowMs`. */
  formatRelativeTimeFrom: (time: Time, nowMs: number) => string;
}

/** Uses `format` only, because `formatToParts` is unreliable in Hermes. */
export function createDateFormatters(
  t: TFunction,
  locale: string,
  timeZone: string,
): DateFormatters {
  function createFormatter(
    options: Intl.DateTimeFormatOptions,
    formatLocale = locale,
  ): (time: Time) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (time) => {
      format ??= new Intl.DateTimeFormat(formatLocale, { ...options, timeZone });
      return format.format(new Date(time));
    };
  }

  const date = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const formatTime = createFormatter({ hour: '2-digit', minute: '2-digit' });
  const formatDate = createFormatter(date);
  const formatDateWithWeekday = createFormatter({ ...date, weekday: 'short' });
  const formatYearAndZone = createFormatter({ year: 'numeric', timeZoneName: 'short' });
  const formatMonthDayYear = createFormatter({ ...date, month: 'numeric' }, 'en-US');

  /** Counts calendar days, which are not all 24 hours long. */
  function getDayIndex(time: Time): number {
    const [month = 1, day = 1, year = 1970] = formatMonthDayYear(time).split('/').map(Number);
    return Date.UTC(year, month - 1, day) / MS_PER_DAY;
  }

  function getRelativeDay(time: Time, nowMs: number): 'today' | 'yesterday' | undefined {
    return (['today', 'yesterday'] as const)[getDayIndex(nowMs) - getDayIndex(time)];
  }

  function formatDateTime(time: Time): string {
    return `${formatDate(time)}, ${formatTime(time)}`;
  }

  return {
    formatTime,
    formatTimeWithSeconds: createFormatter({
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
    }),
    formatShortDate: createFormatter({ day: 'numeric', month: 'short' }),
    formatDate,
    formatDateTime,
    formatZoneName: (time) => formatYearAndZone(time).split(/\s/).at(-1) ?? timeZone,
    formatDayFrom(time, nowMs) {
      const day = getRelativeDay(time, nowMs);
      return day ? t(`common.days.${day}`) : formatDateWithWeekday(time);
    },
    formatRelativeTimeFrom(time, nowMs) {
      const day = getRelativeDay(time, nowMs);
      return day ? t(`common.times.${day}`, { time: formatTime(time) }) : formatDateTime(time);
    },
  };
}
