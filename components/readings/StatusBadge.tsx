import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/constants/tokens';
import type { ReadingKind } from '@/domain/measurement';
import { getStatusTone, type Status } from '@/domain/status';
import { useAppTheme } from '@/hooks/useAppTheme';
import { describeStatus } from '@/locales/readingText';

interface StatusBadgeProps {
  kind: ReadingKind;
  /** `null` for a child, whose badge names the age limit instead. */
  status: Status | null;
  /** Replaces the name of the status. */
  label?: string;
}

export function StatusBadge({ kind, status, label }: StatusBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { text, fill } =
    status === null
      ? { text: palette.secondaryText, fill: palette.recessed }
      : palette.status[getStatusTone(kind, status)];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <AppText variant="captionStrong" color={text}>
        {label ?? describeStatus(kind, status, t)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 1, paddingHorizontal: 9, paddingVertical: 3, borderRadius: RADII.sm },
});
