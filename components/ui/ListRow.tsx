import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** The current value, shown before the chevron. */
  value?: string;
  /** Usually an `IconTile` or an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron. In a pressable row it must not be a control of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the row a radio button. */
  isChecked?: boolean;
}

/** A row of a `FlatCard` or a sheet. */
export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  onPress,
  isChecked,
}: ListRowProps): ReactNode {
  const { isCompact } = useLayout();
  const valueText = value !== undefined && (
    <AppText variant="callout" isSecondary style={!isCompact && styles.value}>
      {value}
    </AppText>
  );
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText style={styles.title}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" isSecondary>
            {subtitle}
          </AppText>
        )}
        {isCompact && valueText}
      </View>
      {!isCompact && valueText}
      {trailing ?? (onPress && <AppIcon name="chevron-forward" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.card,
    minHeight: 54,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
  title: { fontWeight: '500' },
  value: { maxWidth: '45%', textAlign: 'right' },
});
