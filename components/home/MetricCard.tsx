import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { openReadingForm } from '@/components/navigation/openReadingForm';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppIconButton } from '@/components/ui/AppIconButton';
import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Touchable } from '@/components/ui/Touchable';
import { METRIC_ICONS } from '@/constants/icons';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import type { ReadingKind } from '@/domain/measurement';
import { useAppTheme } from '@/hooks/useAppTheme';

interface MetricCardProps {
  kind: ReadingKind;
  /** Shown beside the add button. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A metric's card with its quick-add button. `children` show the latest reading; without them it is empty. */
export function MetricCard({
  kind,
  accessory,
  style,
  children,
}: PropsWithChildren<MetricCardProps>): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const addReading = (): void => openReadingForm({ kind });
  return (
    <GradientCard style={[styles.card, style]}>
      <View style={styles.header}>
        <View style={styles.headerContent}>
          <View style={styles.title}>
            <AppIcon name={METRIC_ICONS[kind]} size={17} color={palette.metric[kind]} />
            <SectionLabel>
              {t(kind === 'body' ? 'readings.fields.bmi' : `readings.kinds.${kind}`)}
            </SectionLabel>
          </View>
          {accessory}
        </View>
        <AppIconButton isTinted icon="add" label={t(`home.add.${kind}`)} onPress={addReading} />
      </View>
      {children ? (
        <Touchable
          accessibilityHint={t('home.openTrends')}
          onPress={() => router.navigate({ pathname: '/trends', params: { kind } })}
          style={styles.body}
        >
          {children}
        </Touchable>
      ) : (
        <Touchable onPress={addReading} style={styles.body}>
          <AppText aria-hidden variant="numberMedium" color={palette.strongOutline}>
            {kind === 'bp' ? '– / –' : '–'}
          </AppText>
          <AppText variant="caption" isSecondary>
            {t(`home.empty.${kind}`)}
          </AppText>
        </Touchable>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 6, paddingBottom: SPACING.card },
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACING.card },
  headerContent: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  title: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  body: { flexGrow: 1, gap: 2, minHeight: MIN_TOUCH_SIZE },
});
