import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Button, type ButtonProps } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import type { Palette } from '@/constants/palette';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppIcon } from './AppIcon';

/** `pill` is the small tinted button of a card or header. */
type ButtonVariant = 'filled' | 'outlined' | 'pill' | 'text';

interface AppButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDestructive?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const PILL_HEIGHT = 38;

function getAppearance(
  variant: ButtonVariant,
  isDestructive: boolean,
  palette: Palette,
): Partial<ButtonProps> {
  const { danger } = palette.status;
  const color = isDestructive ? danger.text : palette.primary;
  switch (variant) {
    case 'filled':
      return {
        mode: 'contained',
        buttonColor: color,
        textColor: isDestructive ? danger.fill : palette.onPrimary,
      };
    case 'outlined':
      return {
        mode: 'outlined',
        buttonColor: palette.surface,
        textColor: isDestructive ? color : palette.text,
      };
    case 'pill':
      return {
        mode: 'contained-tonal',
        buttonColor: isDestructive ? danger.fill : palette.primaryContainer,
        textColor: color,
        hitSlop: (MIN_TOUCH_SIZE - PILL_HEIGHT) / 2,
      };
    case 'text':
      return { mode: 'text', textColor: color };
  }
}

export function AppButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDestructive = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: AppButtonProps): ReactNode {
  const { palette } = useAppTheme();
  const isPill = variant === 'pill';
  return (
    <Button
      {...getAppearance(variant, isDestructive, palette)}
      compact
      onPress={onPress}
      icon={icon && (({ color }) => <AppIcon name={icon} size={isPill ? 18 : 20} color={color} />)}
      loading={isLoading}
      disabled={isDisabled || isLoading}
      accessibilityLabel={accessibilityLabel}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={[{ borderRadius: isPill ? RADII.pill : RADII.md, borderColor: palette.outline }, style]}
      contentStyle={isPill ? styles.pillContent : styles.content}
      labelStyle={[styles.label, isPill && styles.pillLabel]}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: MIN_TOUCH_SIZE + 2, paddingHorizontal: SPACING.xs },
  pillContent: { minHeight: PILL_HEIGHT, paddingHorizontal: SPACING.xs },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: 0, marginVertical: SPACING.xs },
  pillLabel: { fontSize: 14, lineHeight: 20 },
});
