import * as z from 'zod';

import { idSchema, instantSchema, type ValidationCode, withCode } from './validation';

export const MAX_TITLE_LENGTH = 60;
export const REMINDER_TEMPLATES = ['medication', 'insulin', 'measurement', 'appointment', 'custom'] as const;
export const REPEAT_TYPES = ['once', 'daily', 'weekly', 'monthly', 'custom'] as const;
export const REMINDER_SOUNDS = ['default', 'chime', 'bell', 'marimba', 'silent'] as const;

export const reminderFieldsSchema = z.object({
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

export type Reminder = z.infer<typeof reminderFieldsSchema>;
export type ReminderTemplate = Reminder['template'];
export type ReminderSound = Reminder['sound'];

/** The fields that decide when a reminder fires. */
export type Recurrence = Pick<Reminder, 'time' | 'startDate' | 'repeat' | 'weekdays' | 'monthDay'>;

/** Reports a repeat type that lacks the days it needs. */
export function checkRecurrence({ repeat, weekdays, monthDay }: Recurrence, context: z.RefinementCtx): void {
  if ((repeat === 'weekly' && weekdays.length !== 1) || (repeat === 'custom' && weekdays.length === 0)) {
    context.addIssue({ code: 'custom', path: ['weekdays'], message: 'dayRequired' satisfies ValidationCode });
  }
  if (repeat === 'monthly' && monthDay === null) {
    context.addIssue({ code: 'custom', path: ['monthDay'], message: 'dayRequired' satisfies ValidationCode });
  }
}

export const reminderSchema = reminderFieldsSchema.superRefine(checkRecurrence);

/** Whether an occurrence of the reminder can be marked as taken. */
export function hasDoses({ template }: Pick<Reminder, 'template'>): boolean {
  return template === 'medication' || template === 'insulin';
}

/** A reminder fires at most once a day, so `reminderId` and `dueDate` identify a dose. */
export const doseSchema = z.object({
  reminderId: idSchema,
  /** `yyyy-MM-dd` */
  dueDate: z.iso.date(),
  takenAt: instantSchema,
});

export type Dose = z.infer<typeof doseSchema>;

export type DoseKey = Pick<Dose, 'reminderId' | 'dueDate'>;

export function findDose(doses: Dose[], { reminderId, dueDate }: DoseKey): Dose | undefined {
  return doses.find((dose) => dose.reminderId === reminderId && dose.dueDate === dueDate);
}
