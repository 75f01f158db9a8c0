import { format } from 'date-fns/format';
import type { Day, Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';
import { zhTW } from 'date-fns/locale/zh-TW';
import type { TFunction } from 'i18next';

import type { Language } from '@/domain/language';
import {
  type DayNumber,
  formatClockTime,
  getLocalDay,
  getMinuteOfDay,
  toLocalDate,
  type ZonedTime,
} from '@/domain/time';

/** `axis` and `short` are `9 Jan`, `full` is `9 Jan 2027`, and `weekday` is `Sat 9 January`. */
type DayStyle = 'axis' | 'short' | 'full' | 'weekday';

export interface DateFormatter {
  /** Adds the year to the `short` and `weekday` styles when `day` is not in the current year. */
  formatDay(day: DayNumber, style: DayStyle): string;
  /** `Yesterday`, `Today` or `Tomorrow`; otherwise as `formatDay`. */
  formatRelativeDay(day: DayNumber, style: DayStyle): string;
  /** `07:42` on the clock where the reading was taken. */
  formatTime(time: ZonedTime): string;
  /** `Today 07:42` or `9 Jan 07:42`. */
  formatRelativeTime(time: ZonedTime): string;
  /** `weekday` 0 is Sunday. */
  formatWeekday(weekday: number, width: 'narrow' | 'abbreviated' | 'wide'): string;
}

const DATE_LOCALES: Record<Language, Locale> = { en: enUS, 'zh-Hans': zhCN, 'zh-Hant': zhTW };
const RELATIVE_DAY_KEYS = ['dates.yesterday', 'dates.today', 'dates.tomorrow'] as const;

const PATTERN_KEYS = {
  axis: { currentYear: 'dates.monthDay', otherYear: 'dates.monthDay' },
  short: { currentYear: 'dates.monthDay', otherYear: 'dates.yearMonthDay' },
  full: { currentYear: 'dates.yearMonthDay', otherYear: 'dates.yearMonthDay' },
  weekday: { currentYear: 'dates.weekdayMonthDay', otherYear: 'dates.weekdayYearMonthDay' },
} as const;

/** Returns the language that `t` translates to. */
export function getLanguage(t: TFunction): Language {
  return t('common.languageTag') as Language;
}

export function createDateFormatter(t: TFunction, today: DayNumber): DateFormatter {
  const locale = DATE_LOCALES[getLanguage(t)];
  const currentYear = toLocalDate(today).getFullYear();

  const formatter: DateFormatter = {
    formatDay(day, style) {
      const date = toLocalDate(day);
      const key = PATTERN_KEYS[style][date.getFullYear() === currentYear ? 'currentYear' : 'otherYear'];
      return format(date, t(key), { locale });
    },
    formatRelativeDay(day, style) {
      const key = RELATIVE_DAY_KEYS[day - today + 1];
      return key === undefined ? formatter.formatDay(day, style) : t(key);
    },
    formatTime: (time) => formatClockTime(getMinuteOfDay(time)),
    formatRelativeTime: (time) =>
      `${formatter.formatRelativeDay(getLocalDay(time), 'short')} ${formatter.formatTime(time)}`,
    formatWeekday: (weekday, width) => locale.localize.day(weekday as Day, { width }),
  };
  return formatter;
}
