import * as z from 'zod';

import { type Avatar, type Member, memberSchema } from './member';
import { parseTypedNumber } from './numbers';

const { shape } = memberSchema;

/** The fields that the user enters. The height is typed text. */
export const memberFormSchema = z.object({
  name: shape.name,
  birthDate: shape.birthDate,
  sex: shape.sex,
  heightCm: z.string().transform(parseTypedNumber).pipe(shape.heightCm),
  avatar: shape.avatar,
  photoBase64: shape.photoBase64,
});

export type MemberFormInput = z.input<typeof memberFormSchema>;
export type MemberFormOutput = z.output<typeof memberFormSchema>;

export function createBlankMemberForm(avatar: Avatar): MemberFormInput {
  return { name: '', birthDate: null, sex: null, heightCm: '', avatar, photoBase64: null };
}

export function toMemberForm({
  name,
  birthDate,
  sex,
  heightCm,
  avatar,
  photoBase64,
}: Member): MemberFormInput {
  return { name, birthDate, sex, heightCm: String(heightCm ?? ''), avatar, photoBase64 };
}

function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().toLowerCase();
}

/** Whether `typedName` confirms the deletion of `member`. Letter case and outer spaces do not matter. */
export function matchesMemberName(typedName: string, member: Member): boolean {
  return normalizeName(typedName) === normalizeName(member.name);
}
