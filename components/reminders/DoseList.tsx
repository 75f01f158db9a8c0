import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { AppDialog } from '@/components/ui/AppDialog';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { FlatCard } from '@/components/ui/FlatCard';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/tokens';
import { useFamily } from '@/context/FamilyContext';
import type { DailyDose } from '@/domain/reminderOverview';
import { toZonedTime } from '@/domain/time';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useLayout } from '@/hooks/useLayout';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { getRecipientName } from '@/locales/reminderText';
import { playDeleteHaptic, playSaveHaptic } from '@/services/haptics';

const ICON_SIZE = 30;

function DoseIcon({ dose: { takenAt, isDue } }: { dose: DailyDose }): ReactNode {
  const { status, strongOutline } = useAppTheme().palette;
  if (takenAt !== null)
    return <AppIcon name="checkmark-circle" size={ICON_SIZE} color={status.best.graphic} />;
  if (isDue) return <AppIcon name="alert-circle" size={ICON_SIZE} color={status.caution.graphic} />;
  return <AppIcon name="time-outline" size={ICON_SIZE} color={strongOutline} />;
}

function DoseStatus({ dose: { takenAt, isDue } }: { dose: DailyDose }): ReactNode {
  const { t } = useTranslation();
  const { status } = useAppTheme().palette;
  const dates = useDateFormatter();
  if (takenAt === null && !isDue) return null;
  return (
    <AppText variant="captionStrong" color={takenAt === null ? status.caution.text : status.best.text}>
      {takenAt === null
        ? t('reminders.doses.notMarked')
        : t('reminders.doses.takenAt', { time: dates.formatTime(toZonedTime(takenAt)) })}
    </AppText>
  );
}

function DoseRow({ dose }: { dose: DailyDose }): ReactNode {
  const { t } = useTranslation();
  const { members } = useFamily();
  const { isCompact } = useLayout();
  const { reminder, dueDate, takenAt } = dose;
  const doseKey = { reminderId: reminder.id, dueDate };
  const marking = useStorageMutation(({ doses }) => doses.record({ ...doseKey, takenAt: Date.now() }), {
    onSuccess: playSaveHaptic,
  });
  const undoing = useStorageMutation(({ doses }) => doses.delete(doseKey), { onSuccess: playDeleteHaptic });
  const details = `${getRecipientName(reminder, members, t)} · ${reminder.time}`;
  const action = takenAt === null ? 'mark' : 'undo';
  // Undo replaces the button that marks the dose, so without a question a double tap would erase it.
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const closeDialog = (): void => setIsConfirmingUndo(false);

  function confirmUndo(): void {
    closeDialog();
    undoing.mutate();
  }

  return (
    <View style={[styles.row, isCompact && styles.stack]}>
      {!isCompact && (
        <View style={styles.icon}>
          <DoseIcon dose={dose} />
        </View>
      )}
      <View style={!isCompact && styles.texts}>
        <AppText style={styles.title}>{reminder.title}</AppText>
        <AppText variant="caption" isSecondary>
          {details}
        </AppText>
        <DoseStatus dose={dose} />
      </View>
      <AppButton
        variant={action === 'mark' ? 'pill' : 'text'}
        label={t(`reminders.doses.${action}`)}
        accessibilityLabel={t(`reminders.doses.${action}Label`, { dose: `${reminder.title}, ${details}` })}
        onPress={() => (action === 'mark' ? marking.mutate() : setIsConfirmingUndo(true))}
      />
      {isConfirmingUndo && (
        <AppDialog
          title={t('reminders.doses.undoTitle')}
          message={`${reminder.title}\n${details}`}
          onDismiss={closeDialog}
          actions={[
            { label: t('common.cancel'), onPress: closeDialog },
            { label: t('reminders.doses.undoConfirm'), onPress: confirmUndo, isDestructive: true },
          ]}
        />
      )}
    </View>
  );
}

/** Renders nothing on a day without doses. */
export function DoseList({ doses }: { doses: DailyDose[] }): ReactNode {
  const { t } = useTranslation();
  if (doses.length === 0) return null;
  const takenCount = doses.filter(({ takenAt }) => takenAt !== null).length;
  return (
    <Section
      title={t('reminders.doses.title')}
      detail={t('reminders.doses.progress', { takenCount, totalCount: doses.length })}
    >
      <FlatCard hasRows>
        {doses.map((dose) => (
          <DoseRow key={dose.reminder.id} dose={dose} />
        ))}
      </FlatCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
    minHeight: 76,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  stack: { flexDirection: 'column', alignItems: 'stretch', gap: SPACING.sm, paddingVertical: SPACING.card },
  icon: { width: 36, alignItems: 'center' },
  texts: { flex: 1 },
  title: { fontWeight: '500' },
});
