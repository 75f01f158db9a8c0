import * as z from 'zod';

import { idSchema, instantSchema, withCode } from './validation';

export const MAX_TITLE_LENGTH = 60;
export const REMINDER_TEMPLATES = ['medication', 'insulin', 'measurement', 'appointment', 'custom'] as const;
export const REPEAT_TYPES = ['once', 'daily', 'weekly', 'monthly', 'custom'] as const;
export const REMINDER_SOUNDS = ['default', 'chime', 'bell', 'marimba', 'silent'] as const;

export const reminderSchema = z.object({
  id: idSchema,
  /** `null` is a reminder for the whole household. */
  memberId: idSchema.nullable(),
  template: z.enum(REMINDER_TEMPLATES),
  title: z.string().trim().min(1, withCode('required')).max(MAX_TITLE_LENGTH, withCode('tooLong')),
  /** `HH:mm` on the phone's clock. */
  time: z.iso.time({ precision: -1 }),
  /** `yyyy-MM-dd` */
  startDate: z.iso.date(),
  repeat: z.enum(REPEAT_TYPES),
  /** 0 is Sunday. One entry for `weekly`, one or more for `custom`. */
  weekdays: z.array(z.int().min(0).max(6)).max(7),
  monthDay: z.int().min(1).max(31).nullable(),
  sound: z.enum(REMINDER_SOUNDS),
  vibrate: z.boolean(),
  enabled: z.boolean(),
  notificationIds: z.array(z.string()),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export type Reminder = z.infer<typeof reminderSchema>;

/** A reminder fires at most once a day, so `reminderId` and `dueDate` identify a dose. */
export const doseSchema = z.object({
  reminderId: idSchema,
  /** `yyyy-MM-dd` */
  dueDate: z.iso.date(),
  takenAt: instantSchema,
});

export type Dose = z.infer<typeof doseSchema>;
