import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { CardEntry } from '@/components/ui/CardEntry';
import { GradientCard } from '@/components/ui/GradientCard';
import { RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayout } from '@/hooks/useLayout';
import type { RecordCounts } from '@/storage/backup/document';

import { RecordCountGrid } from './RecordCountGrid';

interface ResultCardProps {
  title: string;
  message: string;
  counts?: RecordCounts;
}

/** Announces that a backup or a restore has finished. */
export function ResultCard({ title, message, counts }: ResultCardProps): ReactNode {
  const { palette } = useAppTheme();
  const { isShort, isCompact } = useLayout();
  return (
    <CardEntry index={0}>
      <GradientCard style={styles.card}>
        {/* Focusable, so that a keyboard can scroll a screen that has no control in its content. */}
        <View collapsable={false} aria-live="polite" tabIndex={0} style={styles.header}>
          {!isShort && !isCompact && (
            <View style={[styles.circle, { backgroundColor: palette.primaryContainer }]}>
              <AppIcon name="shield-checkmark" size={48} color={palette.accent} />
            </View>
          )}
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          <AppText isSecondary isCentered>
            {message}
          </AppText>
        </View>
        {counts && (
          <>
            <Divider />
            <RecordCountGrid counts={counts} />
          </>
        )}
      </GradientCard>
    </CardEntry>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  header: { alignItems: 'center', gap: 6 },
  circle: {
    width: 96,
    height: 96,
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
