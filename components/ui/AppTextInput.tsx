import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface AppTextInputProps extends Omit<TextInputProps, 'label' | 'error'> {
  label: string;
  /** Shown at the end of the label's line, such as `Optional` or `0/500`. */
  hint?: string;
  errorMessage?: string;
}

/** A text field with its label above, where the label can wrap, and its error below. */
export function AppTextInput({ label, hint, errorMessage, ...inputProps }: AppTextInputProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View>
      <View style={styles.labelRow}>
        <AppText style={styles.label}>{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" isSecondary>
            {hint}
          </AppText>
        )}
      </View>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={errorMessage !== undefined}
        maxFontSizeMultiplier={1.6}
        outlineStyle={styles.outline}
        placeholderTextColor={palette.secondaryText}
        style={{ backgroundColor: palette.surface }}
        {...inputProps}
      />
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingBottom: 6,
  },
  label: { flexShrink: 1 },
  outline: { borderRadius: RADII.md },
});
