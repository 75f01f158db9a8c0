import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import type { StatusTone } from '@/domain/status';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayout } from '@/hooks/useLayout';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface NoticeCardProps {
  /** `low` is the blue of plain information. */
  tone: StatusTone;
  icon: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** A tinted card for advice, a warning or an error, with an optional next step. */
export function NoticeCard({
  tone,
  icon,
  title,
  message,
  action,
  children,
}: PropsWithChildren<NoticeCardProps>): ReactNode {
  const { text: color, fill } = useAppTheme().palette.status[tone];
  const { isCompact } = useLayout();
  return (
    <View
      collapsable={false}
      aria-live="polite"
      style={[styles.card, !isCompact && styles.row, { backgroundColor: fill }]}
    >
      <AppIcon name={icon} size={22} color={color} />
      <View style={[styles.texts, !isCompact && styles.besideIcon]}>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={color}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="callout" color={color}>
            {message}
          </AppText>
        )}
        {children}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <AppText variant="bodyStrong" color={color} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.md, borderRadius: RADII.lg },
  row: { flexDirection: 'row', gap: SPACING.card },
  texts: { gap: SPACING.xs },
  besideIcon: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.card,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
