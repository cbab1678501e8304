import { useMemo } from 'react';

import { resolveLanguage } from '@/src/domain/settings';
import { useUiStore } from '@/src/shared/store/useUiStore';
import { type Formatters, getFormatters } from '@/src/utils/formatters';

import { useServices } from './useServices';

/** The formatters of the phone, plus those that depend on the current day. */
export interface ScreenFormatters extends Formatters {
  /** "Today", "Yesterday" or "Mon, 4 Jan 2027". */
  formatDay(time: string | number): string;
  /** "today, 09:41", "yesterday, 18:02" or "4 Jan 2027, 09:41". */
  formatRelativeTime(time: string | number): string;
}

export function useFormatters(): ScreenFormatters {
  const { clock, device } = useServices();
  const languageSetting = useUiStore((state) => state.settings.language);
  const localeTag = device.getLocaleTag();
  const timeZone = clock.getTimeZone();

  return useMemo(() => {
    const language = resolveLanguage(languageSetting, localeTag);
    const formatters = getFormatters({ language, localeTag, timeZone });
    return {
      ...formatters,
      formatDay: (time) => formatters.formatDayFrom(time, clock.getTimeMs()),
      formatRelativeTime: (time) => formatters.formatRelativeTimeFrom(time, clock.getTimeMs()),
    };
  }, [clock, languageSetting, localeTag, timeZone]);
}
