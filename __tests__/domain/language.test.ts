import { resolveLanguage } from '@/domain/language';

function makeLocale(
  languageCode: string,
  languageScriptCode: string | null = null,
  regionCode: string | null = null,
) {
  return { languageCode, languageScriptCode, regionCode };
}

it.each([
  [makeLocale('zh', 'Hant', 'CN'), 'zh-Hant'],
  [makeLocale('zh', 'Hans', 'HK'), 'zh-Hans'],
  [makeLocale('zh', null, 'TW'), 'zh-Hant'],
  [makeLocale('zh', null, 'MO'), 'zh-Hant'],
  [makeLocale('zh', null, 'SG'), 'zh-Hans'],
  [makeLocale('de', null, 'DE'), 'en'],
])('resolves the system locale %j to %s', (locale, expected) => {
  expect(resolveLanguage('system', [locale])).toBe(expected);
});

it('takes the first supported language of the system', () => {
  expect(resolveLanguage('system', [makeLocale('ja'), makeLocale('zh'), makeLocale('en')])).toBe('zh-Hans');
});

it('prefers the override to the system', () => {
  expect(resolveLanguage('zhHant', [makeLocale('en')])).toBe('zh-Hant');
});
