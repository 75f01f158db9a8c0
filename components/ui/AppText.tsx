import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type TextVariant, TYPOGRAPHY } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  isSecondary?: boolean;
  /** A palette colour that replaces the text colour. */
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  isSecondary = false,
  color,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { palette } = useAppTheme();
  const token = TYPOGRAPHY[variant];
  const textColor = color ?? (isSecondary ? palette.secondaryText : palette.text);
  return (
    <Text
      maxFontSizeMultiplier={token.maxFontScale}
      style={[token.style, { color: textColor }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
