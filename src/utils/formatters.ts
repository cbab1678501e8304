import type { Language } from '@/src/domain/settings';
import { i18n } from '@/src/i18n';

import { createDateFormatters, type DateFormatters } from './formatDates';
import { createNumberFormatters, type NumberFormatters } from './formatNumbers';

const DEFAULT_LOCALE_TAGS: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };

export type Formatters = NumberFormatters & DateFormatters;

interface FormatterOptions {
  language: Language;
  /** An IANA name. */
  timeZone: string;
  /** The phone's locale, which is used if it has `language`. A report omits it. */
  localeTag?: string;
}

/** Creating an `Intl` format takes milliseconds on a phone. */
const formattersByKey = new Map<string, Formatters>();

export function getFormatters({ language, timeZone, localeTag }: FormatterOptions): Formatters {
  const locale = localeTag?.startsWith(`${language}-`) ? localeTag : DEFAULT_LOCALE_TAGS[language];
  const key = `${locale} ${timeZone}`;

  let formatters = formattersByKey.get(key);
  if (formatters === undefined) {
    const t = i18n.getFixedT(language);
    formatters = {
      ...createNumberFormatters(t, locale),
      ...createDateFormatters(t, locale, timeZone),
    };
    formattersByKey.set(key, formatters);
  }
  return formatters;
}
