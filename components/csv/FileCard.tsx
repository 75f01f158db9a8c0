import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { IconTile } from '@/components/ui/IconTile';
import { METRIC_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/tokens';
import { READING_KINDS, type ReadingKind } from '@/domain/measurement';
import { useAppTheme } from '@/hooks/useAppTheme';

/** The card that names a CSV file, above what the file holds. */
export function FileCard({ name, children }: PropsWithChildren<{ name: string }>): ReactNode {
  const { palette } = useAppTheme();
  return (
    <GradientCard style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="document-text" color={palette.hue.blue.graphic} size={40} />
        <AppText variant="bodyStrong" numberOfLines={3} maxFontSizeMultiplier={1.5} style={styles.name}>
          {name}
        </AppText>
      </View>
      {children}
    </GradientCard>
  );
}

/** The reading count of each metric that has any. */
export function KindCounts({ getCount }: { getCount: (kind: ReadingKind) => number }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  return (
    <View style={[styles.counts, { borderColor: palette.outline }]}>
      {READING_KINDS.filter((kind) => getCount(kind) > 0).map((kind) => (
        <View key={kind} accessible style={styles.count}>
          <AppIcon name={METRIC_ICONS[kind]} size={18} color={palette.metric[kind]} />
          <AppText variant="callout" isSecondary style={styles.name}>
            {t(`readings.kinds.${kind}`)}
          </AppText>
          <AppText variant="bodyStrong">{t('common.number', { value: getCount(kind) })}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  name: { flex: 1 },
  counts: { gap: 6, paddingTop: SPACING.card, borderTopWidth: 1 },
  count: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
