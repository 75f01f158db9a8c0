import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IconName, METRIC_ICONS } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayout } from '@/hooks/useLayout';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Draws the icon in the warning colours, without the metric badges. */
  isProblem?: boolean;
}

function Illustration({ icon, isProblem }: Pick<EmptyStateProps, 'icon' | 'isProblem'>): ReactNode {
  const { palette } = useAppTheme();
  const { caution } = palette.status;
  const badge = [styles.badge, { backgroundColor: palette.surface, boxShadow: palette.cardShadow }];
  return (
    <View style={[styles.circle, { backgroundColor: isProblem ? caution.fill : palette.primaryContainer }]}>
      <AppIcon name={icon} size={60} color={isProblem ? caution.text : palette.accent} />
      {!isProblem && (
        <>
          <View style={[badge, styles.upperBadge]}>
            <AppIcon name={METRIC_ICONS.bp} color={palette.metric.bp} />
          </View>
          <View style={[badge, styles.lowerBadge]}>
            <AppIcon name={METRIC_ICONS.glucose} size={18} color={palette.metric.glucose} />
          </View>
        </>
      )}
    </View>
  );
}

/** Fills an area that has nothing to show. `children` are the buttons of the next step. */
export function EmptyState({
  icon,
  title,
  message,
  isProblem,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const { isShort } = useLayout();
  return (
    <View style={styles.container}>
      {!isShort && <Illustration icon={icon} isProblem={isProblem} />}
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText isSecondary isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: SPACING.lg,
  },
  circle: {
    width: 132,
    height: 132,
    marginBottom: SPACING.md,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
  upperBadge: { top: 0, right: -10, width: 42, height: 42 },
  lowerBadge: { bottom: 4, left: -10, width: 36, height: 36 },
  message: { maxWidth: 290 },
  actions: { width: '100%', maxWidth: 300, gap: SPACING.sm, marginTop: SPACING.card },
});
