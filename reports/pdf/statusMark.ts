import type { Status } from '@/domain/status';

import { type Markup, markup } from './markup';

const STATUS_MARKS: Partial<Record<Status, string>> = { low: '▼', underweight: '▼', high: '▲', obese: '▲' };

/** Sets `text` in bold behind an arrow when `status` is at either end of its scale. */
export function renderWithStatusMark(text: string, status: Status): Markup {
  const statusMark = STATUS_MARKS[status];
  return statusMark === undefined ? markup`${text}` : markup`<b>${statusMark} ${text}</b>`;
}
