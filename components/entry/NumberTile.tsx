import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Palette } from '@/constants/palette';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING, TYPOGRAPHY } from '@/constants/tokens';
import { createTypedInput, type NumberField } from '@/domain/numberInput';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useNumberFormat, useReadingForm, useUpdateForm } from '@/hooks/useReadingForm';
import { describeField } from '@/locales/entryText';

export type Focusable = Pick<TextInput, 'focus'>;

interface NumberTileProps extends Pick<TextInputProps, 'inputMode' | 'onChangeText' | 'onKeyPress'> {
  field: NumberField;
  /** Opens the keypad on this field if it is empty when it appears. */
  autoFocus?: boolean;
  /** Shown beside the unit. */
  badge?: ReactNode;
  ref?: Ref<Focusable>;
}

interface TileState {
  isInvalid: boolean;
  isFromPhoto: boolean;
  isFocused: boolean;
}

/** Leaves room for a pasted `128 / 84 / 72`. */
const MAX_TEXT_LENGTH = 16;

function getBorderColor({ isInvalid, isFromPhoto, isFocused }: TileState, palette: Palette): string {
  if (isInvalid) return palette.status.danger.text;
  if (isFocused) return palette.primary;
  return isFromPhoto ? palette.accent : palette.outline;
}

/** A large number field between its label and its unit. It is tinted while its value is from a photo. */
export function NumberTile({
  field,
  autoFocus = false,
  badge,
  ref,
  ...inputProps
}: NumberTileProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { control } = useReadingForm();
  const updateForm = useUpdateForm();
  const { field: controller, fieldState } = useController({ control, name: field });
  const { label, unit } = describeField(field, useNumberFormat(), t);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { text, isFromPhoto } = controller.value;

  const focus = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus }));
  // The form focuses its first invalid field through this handle.
  useImperativeHandle(controller.ref, () => ({ focus }));

  const colors = {
    backgroundColor: isFromPhoto ? palette.primaryContainer : palette.surface,
    borderColor: getBorderColor({ isInvalid: fieldState.invalid, isFromPhoto, isFocused }, palette),
  };
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={focus} style={[styles.tile, colors]}>
      <AppText variant="captionStrong" isSecondary isCentered>
        {label}
      </AppText>
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={isFromPhoto ? t('photo.filled') : unit}
        value={text}
        placeholder={isFocused ? '' : '–'}
        autoFocus={autoFocus && text === ''}
        inputMode="decimal"
        autoComplete="off"
        disableFullscreenUI
        maxLength={MAX_TEXT_LENGTH}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        placeholderTextColor={palette.strongOutline}
        selectionColor={palette.accent}
        onChangeText={(typedText) => updateForm({ [field]: createTypedInput(typedText) })}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: palette.text }]}
        {...inputProps}
      />
      <View style={styles.footer}>
        <AppText variant="caption" isSecondary>
          {unit}
        </AppText>
        {badge}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: 6,
    borderWidth: 2,
    borderRadius: RADII.md,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 6,
    minHeight: 24,
  },
  // No lineHeight: iOS shifts the text of a single-line input that has one.
  input: {
    width: '100%',
    minHeight: 46,
    padding: 0,
    fontSize: 36,
    fontWeight: TYPOGRAPHY.numberLarge.style.fontWeight,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
