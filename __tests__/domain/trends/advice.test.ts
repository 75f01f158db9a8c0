import { READING_KINDS } from '@/domain/measurement';
import { STATUSES_BY_KIND } from '@/domain/status';
import { type AdviceKey, findAdviceKey } from '@/domain/trends/advice';
import { createI18n } from '@/locales/createI18n';

import { makeBody, makeGlucose, makeMember, makePressure } from '../../support/builders';

const ADVICE_KEYS = READING_KINDS.flatMap((kind) =>
  STATUSES_BY_KIND[kind].map((status) => `${kind}.${status}` as AdviceKey),
);

describe.each([
  ['en', /please see a doctor\.$/, /^Take fast sugar[^.]*recheck/, /dose|dosage|insulin|medic|tablet/i],
  ['zh-Hans', /请咨询医生。$/, /^[^。]*先补充能快速吸收的糖[^。]*复测/, /剂量|药|胰岛素/],
  ['zh-Hant', /請諮詢醫師。$/, /^[^。]*先補充能快速吸收的糖[^。]*再量一次/, /劑量|藥|胰島素/],
] as const)('the advice in %s', (language, ending, lowGlucoseOpening, medicationWords) => {
  const { t } = createI18n(language);
  const texts = ADVICE_KEYS.map((key) => t(`advice.texts.${key}`));

  it('ends with seeing a doctor for every status', () => {
    expect(texts.filter((text) => !ending.test(text))).toEqual([]);
  });

  it('never mentions medication', () => {
    expect(texts.filter((text) => medicationWords.test(text))).toEqual([]);
  });

  it('first says to take fast sugar and recheck when glucose is low', () => {
    expect(t('advice.texts.glucose.low')).toMatch(lowGlucoseOpening);
  });
});

it.each([
  ['an adult’s blood pressure', null, makePressure({ systolic: 135 }), 'bp.highNormal'],
  ['the blood pressure of a 12-year-old', '2014-06-01', makePressure(), null],
  ['the blood pressure of a 13-year-old', '2013-06-01', makePressure(), 'bp.ideal'],
  ['the BMI of a 17-year-old', '2009-06-01', makeBody(), null],
  ['a child’s low glucose', '2021-06-01', makeGlucose({ glucoseMgdl: 50 }), 'glucose.low'],
])('finds the advice for %s', (_title, birthDate, reading, expected) => {
  expect(findAdviceKey(reading, makeMember({ birthDate }))).toBe(expected);
});
