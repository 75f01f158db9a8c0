import * as z from 'zod';

import { CONCENTRATION_UNITS, getDefaultUnit } from './units';
import { idSchema, instantSchema } from './validation';

export const LANGUAGE_SETTINGS = ['system', 'en', 'zhHans', 'zhHant'] as const;
export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export const ACCENTS = ['green', 'blue', 'orange', 'purple', 'red', 'teal'] as const;

/** Stored unencrypted, so it holds no name and no health value. */
export const settingsSchema = z.object({
  selectedMemberId: idSchema.nullable(),
  glucoseUnit: z.enum(CONCENTRATION_UNITS),
  lipidUnit: z.enum(CONCENTRATION_UNITS),
  language: z.enum(LANGUAGE_SETTINGS),
  theme: z.enum(THEME_SETTINGS),
  accent: z.enum(ACCENTS),
  photoNoticeSeen: z.boolean(),
  lastBackupAt: instantSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Accent = Settings['accent'];

export function createDefaultSettings(regionCode: string | null): Settings {
  const unit = getDefaultUnit(regionCode);
  return {
    selectedMemberId: null,
    glucoseUnit: unit,
    lipidUnit: unit,
    language: 'system',
    theme: 'system',
    accent: 'green',
    photoNoticeSeen: false,
    lastBackupAt: null,
  };
}
