import * as z from 'zod';

import { VALUE_RANGES } from './ranges';
import { createRangeSchema, idSchema, instantSchema, withCode } from './validation';

export const MAX_MEMBER_COUNT = 10;
export const MAX_NAME_LENGTH = 30;
export const SEXES = ['f', 'm', 'other'] as const;

/** The built-in avatars: six colours that show the member's initial, then six pictures. */
export const AVATARS = [
  'amber',
  'blue',
  'purple',
  'teal',
  'rose',
  'green',
  'flower',
  'leaf',
  'sun',
  'star',
  'heart',
  'smile',
] as const;
export type Avatar = (typeof AVATARS)[number];

export const memberSchema = z.object({
  id: idSchema,
  name: z.string().trim().min(1, withCode('required')).max(MAX_NAME_LENGTH, withCode('tooLong')),
  /** `yyyy-MM-dd` */
  birthDate: z.iso.date().nullable(),
  sex: z.enum(SEXES).nullable(),
  heightCm: createRangeSchema(VALUE_RANGES.heightCm).nullable(),
  avatar: z.enum(AVATARS),
  /** A JPEG that is shown instead of `avatar`. */
  photoBase64: z.base64().nullable(),
  sortIndex: z.int().nonnegative(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Member = z.infer<typeof memberSchema>;

/** Returns the first built-in avatar that no member uses. */
export function suggestAvatar(members: Member[]): Avatar {
  return AVATARS.find((avatar) => members.every((member) => member.avatar !== avatar)) ?? AVATARS[0];
}

export function getNextSortIndex(members: Member[]): number {
  return Math.max(-1, ...members.map(({ sortIndex }) => sortIndex)) + 1;
}
