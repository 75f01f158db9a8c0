import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { IconTile } from '@/components/ui/IconTile';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPACING } from '@/constants/tokens';
import { toZonedTime } from '@/domain/time';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useLayout } from '@/hooks/useLayout';

interface BackupDateCardProps {
  label: string;
  /** `null` when no backup has been made. */
  exportedAt: number | null;
}

/** A card headed by the time of a backup. */
export function BackupDateCard({
  label,
  exportedAt,
  children,
}: PropsWithChildren<BackupDateCardProps>): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { isCompact } = useLayout();
  const dates = useDateFormatter();
  return (
    <GradientCard style={styles.card}>
      <View style={styles.header}>
        {!isCompact && (
          <IconTile
            icon={exportedAt === null ? 'shield-half' : 'shield-checkmark'}
            color={exportedAt === null ? palette.hue.amber.graphic : palette.accent}
            size={52}
          />
        )}
        <View style={styles.texts}>
          <SectionLabel>{label}</SectionLabel>
          <AppText variant="heading">
            {exportedAt === null ? t('backup.noBackup') : dates.formatRelativeTime(toZonedTime(exportedAt))}
          </AppText>
        </View>
      </View>
      {children}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  texts: { flex: 1 },
});
