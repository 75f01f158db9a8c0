import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormExitGuard } from '@/components/navigation/FormExitGuard';
import { SubScreen } from '@/components/navigation/SubScreen';
import { AppButton } from '@/components/ui/AppButton';
import { Columns } from '@/components/ui/Columns';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { useFamily } from '@/context/FamilyContext';
import { requestNotificationPermission } from '@/context/rescheduleReminders';
import { useRuntime } from '@/context/RuntimeProvider';
import type { Dose, Reminder, ReminderTemplate } from '@/domain/reminder';
import {
  buildReminder,
  createReminderFormValues,
  reminderFormSchema,
  type ReminderFormValues,
} from '@/domain/reminderForm';
import { useToday } from '@/hooks/useClock';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { useToast } from '@/hooks/useToast';
import { playDeleteHaptic, playSaveHaptic } from '@/services/haptics';

import { AlertFields } from './AlertFields';
import { DeleteReminderButton } from './DeleteReminderButton';
import { ReminderSummary } from './ReminderSummary';
import { ScheduleFields } from './ScheduleFields';
import { SubjectFields } from './SubjectFields';

interface ReminderFormProps {
  /** The reminder to edit. Without it the form adds one from `template`. */
  reminder: Reminder | undefined;
  template: ReminderTemplate;
  doses: Dose[];
}

export function ReminderForm({ reminder, template, doses }: ReminderFormProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useToast();
  const today = useToday();
  const memberId = useFamily().selectedMember.id;
  // The id is fixed at mount, so that a double press stores one reminder.
  const [identity] = useState(
    () => reminder ?? { id: runtime.services.random.createId(), createdAt: Date.now(), notificationIds: [] },
  );
  const title = template === 'custom' ? '' : t(`reminders.templates.${template}.title`);
  const form = useForm<ReminderFormValues>({
    resolver: zodResolver(reminderFormSchema),
    defaultValues: reminder ?? createReminderFormValues({ template, title, memberId }, today),
  });

  const saving = useStorageMutation(
    ({ reminders }, values: ReminderFormValues) =>
      reminders.save([buildReminder(values, identity, Date.now())]),
    {
      onSuccess() {
        playSaveHaptic();
        showToast(t('reminders.form.saved'));
        void requestNotificationPermission(runtime);
      },
    },
  );
  const deletion = useStorageMutation(({ reminders }) => reminders.delete(identity.id), {
    onSuccess() {
      playDeleteHaptic();
      showToast(t('reminders.form.deleted'));
    },
  });
  const submitForm = form.handleSubmit(
    (values) => saving.mutate(values),
    () => showToast(t('reminders.form.invalid')),
  );

  return (
    <SubScreen
      isForm
      isWide
      title={t(reminder ? 'reminders.form.editTitle' : 'reminders.form.addTitle')}
      footer={
        <AppButton label={t('reminders.form.save')} isLoading={saving.isPending} onPress={submitForm} />
      }
    >
      <FormExitGuard
        hasChanges={form.formState.isDirty}
        isFinished={saving.isSuccess || deletion.isSuccess}
      />
      {reminder?.enabled === false && (
        <NoticeCard tone="low" icon="information-circle" message={t('reminders.form.willEnable')} />
      )}
      <Columns
        first={
          <>
            <ReminderSummary control={form.control} reminderId={identity.id} doses={doses} />
            <SubjectFields control={form.control} />
          </>
        }
        second={
          <>
            <ScheduleFields form={form} />
            <AlertFields control={form.control} />
            {reminder && <DeleteReminderButton reminder={reminder} onConfirm={() => deletion.mutate()} />}
          </>
        }
      />
    </SubScreen>
  );
}
