import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemberAvatar } from '@/components/members/MemberAvatar';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/tokens';
import { useFamily } from '@/context/FamilyContext';
import type { UpcomingReminder } from '@/domain/reminderOverview';
import { toZonedTime } from '@/domain/time';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useLayout } from '@/hooks/useLayout';
import { describeDelay, getRecipientName } from '@/locales/reminderText';

import { openReminderForm } from './openReminderForm';
import { TemplateIcon } from './TemplateIcon';

const AVATAR_SIZE = 46;

interface NextReminderCardProps {
  upcoming: UpcomingReminder | undefined;
  now: number;
}

export function NextReminderCard({ upcoming, now }: NextReminderCardProps): ReactNode {
  const { t } = useTranslation();
  const { members } = useFamily();
  const { isCompact } = useLayout();
  const dates = useDateFormatter();
  if (!upcoming) {
    return (
      <NoticeCard
        tone="low"
        icon="moon-outline"
        title={t('reminders.next.noneTitle')}
        message={t('reminders.next.noneMessage')}
      />
    );
  }

  const { reminder, timestamp } = upcoming;
  const member = members.find(({ id }) => id === reminder.memberId);
  const label = t('reminders.next.label', { delay: describeDelay(upcoming, now, t) });
  const details = `${getRecipientName(reminder, members, t)} · ${dates.formatRelativeTime(toZonedTime(timestamp))}`;
  const picture = member ? (
    <MemberAvatar member={member} size={AVATAR_SIZE} />
  ) : (
    <TemplateIcon template={reminder.template} size={AVATAR_SIZE} />
  );
  return (
    <Touchable onPress={() => openReminderForm({ id: reminder.id })}>
      <GradientCard style={styles.card}>
        <SectionLabel>{label}</SectionLabel>
        <View style={styles.row}>
          {!isCompact && picture}
          <View style={styles.texts}>
            <AppText variant="subheading">{reminder.title}</AppText>
            <AppText variant="callout" isSecondary>
              {details}
            </AppText>
          </View>
          <AppIcon name="chevron-forward" />
        </View>
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  texts: { flex: 1 },
});
