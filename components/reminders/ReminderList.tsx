import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppSwitch } from '@/components/ui/AppSwitch';
import { AppText } from '@/components/ui/AppText';
import { FlatCard } from '@/components/ui/FlatCard';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE, SPACING } from '@/constants/tokens';
import { useFamily } from '@/context/FamilyContext';
import type { Reminder } from '@/domain/reminder';
import { isPast } from '@/domain/reminderForm';
import { toDayNumber } from '@/domain/time';
import { useLayout } from '@/hooks/useLayout';
import { useStorageMutation } from '@/hooks/useStorageMutation';
import { describeRecurrence, getRecipientName } from '@/locales/reminderText';

import { openReminderForm } from './openReminderForm';
import { TemplateIcon } from './TemplateIcon';

function ReminderRow({ reminder, now }: { reminder: Reminder; now: number }): ReactNode {
  const { t } = useTranslation();
  const { members } = useFamily();
  const { isCompact } = useLayout();
  const { id, title, time } = reminder;
  const toggling = useStorageMutation(({ reminders }, enabled: boolean) =>
    reminders.setEnabled(id, enabled, Date.now()),
  );
  // A native switch jumps back unless its value follows the press at once.
  const isEnabled = toggling.isPending ? toggling.variables : reminder.enabled;
  const hasPassed = isPast(reminder, now);
  const isDimmed = hasPassed || !isEnabled;
  const name = getRecipientName(reminder, members, t);
  const details = `${name} · ${describeRecurrence(reminder, toDayNumber(now), t)}`;

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[time, title, details].join(', ')}
        onPress={() => openReminderForm({ id })}
        style={styles.content}
      >
        {!isCompact && <TemplateIcon template={reminder.template} isDimmed={isDimmed} />}
        <View style={styles.texts}>
          <AppText variant="numberSmall" isSecondary={isDimmed}>
            {time}
          </AppText>
          <AppText isSecondary={isDimmed} style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" isSecondary>
            {details}
          </AppText>
        </View>
      </Touchable>
      <View>
        {hasPassed ? (
          <AppText variant="captionStrong" isSecondary maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {t('reminders.past')}
          </AppText>
        ) : (
          <AppSwitch
            label={t('reminders.switchLabel', { title, time, name })}
            value={isEnabled}
            onChange={toggling.mutate}
          />
        )}
      </View>
    </View>
  );
}

/** Lists `reminders` in their order, except that one-time reminders that have passed come last. */
export function ReminderList({ reminders, now }: { reminders: Reminder[]; now: number }): ReactNode {
  const { t } = useTranslation();
  const currentReminders = reminders.filter((reminder) => !isPast(reminder, now));
  const pastReminders = reminders.filter((reminder) => isPast(reminder, now));
  const enabledCount = currentReminders.filter(({ enabled }) => enabled).length;
  return (
    <Section
      title={t('reminders.allReminders')}
      detail={t('reminders.enabledCount', { enabledCount, totalCount: reminders.length })}
    >
      <FlatCard hasRows>
        {[...currentReminders, ...pastReminders].map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} now={now} />
        ))}
      </FlatCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card, paddingRight: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
    paddingLeft: SPACING.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  title: { fontWeight: '500' },
});
