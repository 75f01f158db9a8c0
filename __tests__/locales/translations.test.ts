import { parseIsoDate } from '@/domain/time';
import { createI18n } from '@/locales/createI18n';
import { createDateFormatter } from '@/locales/dateFormatter';
import { en } from '@/locales/en';
import { zhHans } from '@/locales/zh-Hans';
import { zhHant } from '@/locales/zh-Hant';

function listTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

/** Singular forms are left out, since English may spell their count as a word. */
function mapPlaceholders(translation: object) {
  const texts = listTexts(translation).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(texts.map(([key, text]) => [key, [...new Set(text.match(/{{.+?}}/g))].sort()]));
}

it.each([
  ['Simplified', zhHans],
  ['Traditional', zhHant],
])('uses the English placeholders in %s Chinese', (_name, translation) => {
  expect(mapPlaceholders(translation)).toEqual(mapPlaceholders(en));
});

it('uses no mainland term in Traditional Chinese', () => {
  const mainlandTerms = /設置|甘油三酯|保存|添加|默認|屏幕|導出|導入|服務器|網絡|信息/;
  expect(listTexts(zhHant).filter(([, text]) => mainlandTerms.test(text))).toEqual([]);
});

it("leaves translation syntax in a member's name as text", () => {
  const name = '$t(common.cancel) {{max}} <b>';
  expect(createI18n('en').t('members.deleteTitle', { name })).toBe(`Delete ${name}?`);
});

it.each([
  ['en', '2027-01-10', 'Yesterday'],
  ['en', '2027-01-09', 'Sat 9 January'],
  ['en', '2026-12-31', 'Thu 31 December 2026'],
  ['zh-Hans', '2027-01-09', '1月9日 周六'],
  ['zh-Hant', '2027-01-09', '1月9日 週六'],
] as const)('formats in %s the day %s as %s', (language, isoDate, expected) => {
  const dates = createDateFormatter(createI18n(language).t, parseIsoDate('2027-01-11'));
  expect(dates.formatRelativeDay(parseIsoDate(isoDate), 'weekday')).toBe(expected);
});
