import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { rescheduleReminders } from '@/context/rescheduleReminders';
import { useRuntime } from '@/context/RuntimeProvider';
import type { Member } from '@/domain/member';
import { toZonedTime } from '@/domain/time';
import { useCurrentMinute } from '@/hooks/useClock';
import { useMembers } from '@/hooks/useMembers';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useReminderRecords } from '@/hooks/useReminderRecords';

function ScheduleEffects({ members }: { members: Member[] }): null {
  const runtime = useRuntime();
  const { language } = useTranslation().i18n;
  // A query keeps the identity of its data until the content changes.
  const { data: records, status } = useReminderRecords();
  const { utcOffsetMinutes } = toZonedTime(useCurrentMinute());

  useEffect(() => {
    if (status !== 'pending') void rescheduleReminders(runtime);
  }, [runtime, status, records, members, language, utcOffsetMinutes]);
  useOnForeground(() => void rescheduleReminders(runtime));
  return null;
}

/**
 * Reschedules whenever an input of the schedule changes, so that no other feature has to. While the
 * database cannot be opened, the triggers that the system holds stay as they are.
 */
export function ReminderScheduler(): ReactNode {
  const { data: members } = useMembers();
  return members && <ScheduleEffects members={members} />;
}
