import { millisecondsInDay } from 'date-fns/constants';

import type { DayNumber } from '@/domain/time';

import { normalizeText } from './cellText';

const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateOrderQuestion {
  /** A date of the file whose day depends on the order. */
  example: string;
  /** `day` is `null` when `example` is not a date in that order. */
  choices: { order: DateOrder; day: DayNumber | null }[];
}

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
const WEEKDAY_PATTERN = /\(?(\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*|(星期|周|週)[一二三四五六日天])\)?/;
const ORDER_DEPENDENT_DATE = String.raw`(\d\d?)[./-](\d\d?)[./-](\d{4}|\d\d)`;
const ORDER_DEPENDENT_SEARCH = new RegExp(String.raw`(?<!\d)${ORDER_DEPENDENT_DATE}(?!\d)`);
const ORDER_DEPENDENT_PATTERN = new RegExp(`^${ORDER_DEPENDENT_DATE}$`);

/** The spellings that need no date order, each with the capture groups of its year, month and day. */
const DATE_SPELLINGS: [RegExp, number[]][] = [
  [/^(\d{4})[./-](\d\d?)[./-](\d\d?)$/, [1, 2, 3]],
  [/^(\d{4}|\d\d) ?年 ?(\d\d?) ?月 ?(\d\d?) ?[日号號]?$/, [1, 2, 3]],
  [/^(\d{4})(\d\d)(\d\d)$/, [1, 2, 3]],
  [/^(\d{4})[ /-]([a-z]{3,})[ /-](\d\d?)$/, [1, 2, 3]],
  [/^(\d\d?)(?:st|nd|rd|th)?[ ./-]*([a-z]{3,})[ .,/-]*(\d{4}|\d\d)$/, [3, 2, 1]],
  [/^([a-z]{3,})[ ./-]*(\d\d?)(?:st|nd|rd|th)?[ ,/-]+(\d{4}|\d\d)$/, [3, 1, 2]],
];
const GROUPS_BY_ORDER: Record<DateOrder, number[]> = {
  dayFirst: [3, 2, 1],
  monthFirst: [3, 1, 2],
  yearFirst: [1, 2, 3],
};

function buildDay(match: RegExpExecArray, groups: number[]): DayNumber | null {
  const [yearText = '', monthText = '', dayText = ''] = groups.map((group) => match[group]);
  if (yearText.length < 2) return null;
  const year = Number(yearText.length === 2 ? `20${yearText}` : yearText);
  const month = Number(monthText) || MONTH_NAMES.findIndex((name) => name.startsWith(monthText)) + 1;
  const date = new Date(Date.UTC(year, month - 1, Number(dayText)));
  const exists = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  return exists ? date.getTime() / millisecondsInDay : null;
}

/** Parses normalized text. Returns `null` for an unknown spelling and for a day that does not exist. */
export function parseCalendarDate(text: string, order: DateOrder | null): DayNumber | null {
  const dateText = text.replace(WEEKDAY_PATTERN, '').replace(/^[ ,.]+|([ ,.]|\bat)+$|(?<=\d)t$/g, '');
  for (const [pattern, groups] of DATE_SPELLINGS) {
    const match = pattern.exec(dateText);
    if (match) return buildDay(match, groups);
  }
  const match = ORDER_DEPENDENT_PATTERN.exec(dateText);
  return match && order && buildDay(match, GROUPS_BY_ORDER[order]);
}

/** Returns the one order that the dates in `cells` allow, or else the question to ask. */
export function inferDateOrder(cells: string[]): DateOrder | DateOrderQuestion {
  const dateTexts = new Set(cells.map((cell) => ORDER_DEPENDENT_SEARCH.exec(normalizeText(cell))?.[0] ?? ''));
  const dates = [...dateTexts]
    .map((text) => ({ text, days: DATE_ORDERS.map((order) => parseCalendarDate(text, order)) }))
    .filter(({ days }) => days.some((day) => day !== null));
  const consistentOrders = DATE_ORDERS.filter((_, index) => dates.every(({ days }) => days[index] !== null));
  // No order is consistent when the file mixes several.
  const orders =
    consistentOrders.length > 0
      ? consistentOrders
      : DATE_ORDERS.filter((_, index) => dates.some(({ days }) => days[index] !== null));
  const example = dates.find(
    ({ days }) => new Set(orders.map((order) => days[DATE_ORDERS.indexOf(order)])).size > 1,
  )?.text;
  if (example === undefined) return orders[0] ?? 'dayFirst';
  return { example, choices: orders.map((order) => ({ order, day: parseCalendarDate(example, order) })) };
}
