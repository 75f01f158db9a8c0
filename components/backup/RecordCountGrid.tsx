import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import type { IconName } from '@/constants/icons';
import type { Hue } from '@/constants/palette';
import { SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayout } from '@/hooks/useLayout';
import type { RecordCounts } from '@/storage/backup/document';

const CELLS: { key: keyof RecordCounts; icon: IconName; hue: Hue }[] = [
  { key: 'members', icon: 'people', hue: 'amber' },
  { key: 'readings', icon: 'pulse', hue: 'rose' },
  { key: 'reminders', icon: 'alarm', hue: 'purple' },
  { key: 'doses', icon: 'checkmark-done', hue: 'teal' },
];

export function RecordCountGrid({ counts }: { counts: RecordCounts }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { isCompact } = useLayout();
  return (
    <View style={styles.grid}>
      {CELLS.map(({ key, icon, hue }) => {
        const label = t(`backup.counts.${key}`);
        const value = t('common.number', { value: counts[key] });
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={t('common.labelWithValue', { label, value })}
            style={[styles.cell, { width: isCompact ? '100%' : '50%' }]}
          >
            <IconTile icon={icon} color={palette.hue[hue].graphic} size={40} />
            <View style={styles.texts}>
              <AppText variant="numberSmall">{value}</AppText>
              <AppText variant="caption" isSecondary>
                {label}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  cell: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  texts: { flex: 1 },
});
