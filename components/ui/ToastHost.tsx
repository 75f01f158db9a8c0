import { type ReactNode, useCallback, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { MAX_FORM_WIDTH, RADII, SPACING } from '@/constants/tokens';
import { useRuntime } from '@/context/RuntimeProvider';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';

const DURATION_MS = 4000;
/** Clears the tab bar and a screen's main button. */
const BOTTOM_OFFSET = 76;

export function ToastHost(): ReactNode {
  const { toastStore } = useRuntime();
  const toast = useStore(toastStore, (state) => state.toast);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const dismissToast = useCallback(() => toastStore.setState({ toast: null }), [toastStore]);

  useVoiceOverAnnouncement(toast?.message);
  // Snackbar's own timer does not restart when a second toast replaces the first.
  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(dismissToast, DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  if (toast === null) return null;
  return (
    <Snackbar
      key={toast.message}
      visible
      duration={Infinity}
      onDismiss={dismissToast}
      wrapperStyle={[styles.wrapper, { bottom: BOTTOM_OFFSET + keyboardHeight }]}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', maxWidth: MAX_FORM_WIDTH, pointerEvents: 'none' },
  toast: { borderRadius: RADII.md, marginHorizontal: SPACING.md, pointerEvents: 'none' },
});
