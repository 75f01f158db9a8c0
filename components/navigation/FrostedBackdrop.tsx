import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { withOpacity } from '@/constants/palette';
import { useAppTheme } from '@/hooks/useAppTheme';

interface FrostedBackdropProps {
  color: string;
  borderRadius?: number;
}

/** Fills its parent with a blur on iOS, and with a near-opaque colour elsewhere. */
export function FrostedBackdrop({ color, borderRadius }: FrostedBackdropProps): ReactNode {
  const { dark } = useAppTheme();
  const hasBlur = Platform.OS === 'ios';
  return (
    <View style={[styles.backdrop, { borderRadius }]}>
      {hasBlur && <BlurView intensity={80} tint={dark ? 'dark' : 'light'} style={StyleSheet.absoluteFill} />}
      <View
        style={[StyleSheet.absoluteFill, { backgroundColor: withOpacity(color, hasBlur ? 0.6 : 0.995) }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
