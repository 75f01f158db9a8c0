import { getDisplayedStatus } from '../age';
import type { ReadingKind } from '../measurement';
import type { Member } from '../member';
import type { Reading } from '../reading';
import type { StatusOf } from '../status';

/** Names one of the fixed texts under `advice.texts`. */
export type AdviceKey = { [Kind in ReadingKind]: `${Kind}.${StatusOf<Kind>}` }[ReadingKind];

/** Returns `null` when the member was a child on the date of `reading`. */
export function findAdviceKey(reading: Reading, member: Member): AdviceKey | null {
  const status = getDisplayedStatus(reading, member);
  return status === null ? null : (`${reading.kind}.${status}` as AdviceKey);
}
