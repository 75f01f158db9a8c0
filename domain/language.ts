import type { Settings } from './settings';

export type Language = 'en' | 'zh-Hans' | 'zh-Hant';

export interface SystemLocale {
  languageCode: string | null;
  languageScriptCode: string | null;
  regionCode: string | null;
}

const LANGUAGE_BY_SETTING = { en: 'en', zhHans: 'zh-Hans', zhHant: 'zh-Hant' } as const;
const TRADITIONAL_REGION_CODES = ['TW', 'HK', 'MO'];

function usesTraditionalScript({ languageScriptCode, regionCode }: SystemLocale): boolean {
  if (languageScriptCode !== null) return languageScriptCode === 'Hant';
  return regionCode !== null && TRADITIONAL_REGION_CODES.includes(regionCode);
}

/** Returns the override, or else the first supported language of `systemLocales`, or else English. */
export function resolveLanguage(setting: Settings['language'], systemLocales: SystemLocale[]): Language {
  if (setting !== 'system') return LANGUAGE_BY_SETTING[setting];
  const locale = systemLocales.find(({ languageCode }) => languageCode === 'en' || languageCode === 'zh');
  if (locale?.languageCode !== 'zh') return 'en';
  return usesTraditionalScript(locale) ? 'zh-Hant' : 'zh-Hans';
}
