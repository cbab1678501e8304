import { LIMIT_PRESETS, type Limits } from './limits';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings extends Limits {
  /** An empty title selects the translated default. */
  reportTitle: string;
  /** Relative to the file store. Null selects the Coldtrail mark. */
  logoPath: string | null;
  defaultIntervalSec: number;
  appearance: Appearance;
  language: Language | 'system';
}

export const DEFAULT_SETTINGS: Settings = {
  reportTitle: '',
  logoPath: null,
  defaultIntervalSec: 300,
  ...LIMIT_PRESETS.chilled,
  appearance: 'system',
  language: 'system',
};

/** Resolves `system` from the phone's BCP 47 `localeTag`. English is the fallback. */
export function resolveLanguage(setting: Settings['language'], localeTag: string): Language {
  if (setting !== 'system') {
    return setting;
  }
  return LANGUAGES.find((language) => language === localeTag.split('-')[0]) ?? 'en';
}
