import type { GlucoseType } from '@/domain/measurement';

import { toLookupKey } from './cellText';

/** Patterns for lookup keys, each with its value. The first match wins. */
type KeywordTable<Value> = readonly (readonly [Value, RegExp])[];

const MEAL = '(the)?(meals?|breakfast|lunch|dinner|supper|eating|food|prandial)';
const AFTER_MEAL = `((after|post)${MEAL}|[早午晚]?[餐饭飯][后後])`;
const HOURS = '(hours?|hrs?|h|[个個]?小[时時])';
const ONE_HOUR = `((?<!\\d)(1|one|一)${HOURS}|60min)`;
const TWO_HOURS = `((2|two|二|两|兩)${HOURS})`;

export const GLUCOSE_TYPE_KEYWORDS: KeywordTable<GlucoseType> = [
  ['hba1c', /a1c|糖化/],
  ['postMeal1h', new RegExp(`${ONE_HOUR}${AFTER_MEAL}|${AFTER_MEAL}${ONE_HOUR}`)],
  ['postMeal2h', new RegExp(`${TWO_HOURS}?${AFTER_MEAL}${TWO_HOURS}?|^(after|pc)$`)],
  ['random', /random|no[nt]fasting|随机|隨機|非空腹/],
  ['fasting', /fasting|fbg|fbs|空腹/],
  ['preMeal', new RegExp(`(before|pre)${MEAL}|[早午晚]?[餐饭飯]前|^(before|ac)$`)],
  ['bedtime', /bedtime|before(bed|sleep)|睡前/],
  ['night', /night|夜[间間]|凌晨/],
];

export const ARM_KEYWORDS = [
  ['left', /^(l$|left|左)/],
  ['right', /^(r$|right|右)/],
] as const;

export const POSTURE_KEYWORDS = [
  ['sitting', /^(sit|seated|坐)/],
  ['standing', /^(stand|站|立)/],
  ['lying', /^(lying|supine|平?[卧臥躺])/],
] as const;

export const FLAG_KEYWORDS = [[true, /^(yes|y|true|1|是|有)$/]] as const;

export function matchKeyword<Value>(table: KeywordTable<Value>, text: string): Value | null {
  if (text === '') return null;
  const key = toLookupKey(text);
  return table.find(([, pattern]) => pattern.test(key))?.[0] ?? null;
}
