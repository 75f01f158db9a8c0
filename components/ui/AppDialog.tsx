import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/tokens';

import { AppButton } from './AppButton';
import { AppText } from './AppText';

const WINDOW_FRACTION = 0.9;
const MAX_WIDTH = 440;

interface DialogAction {
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface AppDialogProps {
  title: string;
  message?: string;
  /** In reading order; the main action is last. */
  actions: DialogAction[];
  onDismiss: () => void;
}

/** A dialog that is open for as long as it is mounted. Its children cannot read `useFamily`. */
export function AppDialog({
  title,
  message,
  actions,
  onDismiss,
  children,
}: PropsWithChildren<AppDialogProps>): ReactNode {
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // Not percentages: on iOS, Paper's Surface resolves them against a wrapper that is sized by its content.
  const frame = {
    width: Math.min(WINDOW_FRACTION * window.width, MAX_WIDTH),
    maxHeight: WINDOW_FRACTION * (window.height - insets.top - insets.bottom - keyboardHeight),
    marginBottom: keyboardHeight,
  };
  return (
    <Portal>
      <Dialog visible onDismiss={onDismiss} style={[styles.dialog, frame]}>
        <View role="dialog" aria-label={title} style={styles.body}>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.15}>
              {title}
            </AppText>
            {message !== undefined && (
              <AppText isSecondary maxFontSizeMultiplier={1.5}>
                {message}
              </AppText>
            )}
            {children}
          </ScrollView>
          <View style={styles.actions}>
            {actions.map((action) => (
              <AppButton key={action.label} variant="text" {...action} />
            ))}
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', borderRadius: RADII.sheet },
  body: { flexShrink: 1 },
  content: { gap: SPACING.card, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    padding: SPACING.card,
  },
});
