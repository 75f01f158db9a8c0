import { createInstance, type i18n } from 'i18next';

import type { Language } from '@/domain/language';

import { en } from './en';
import { zhHans } from './zh-Hans';
import { zhHant } from './zh-Hant';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: en },
      'zh-Hans': { translation: zhHans },
      'zh-Hant': { translation: zhHant },
    },
    // React renders text verbatim, and the report markup escapes its own input.
    interpolation: { escapeValue: false },
  });
  return instance;
}
