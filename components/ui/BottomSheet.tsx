import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_FORM_WIDTH, MOTION_DURATION_MS, RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
const SPRING = { duration: MOTION_DURATION_MS, dampingRatio: 1 };

interface BottomSheetProps {
  title: string;
  /** Shown at the end of the title's line. */
  detail?: string;
  onDismiss: () => void;
}

/**
 * A modal sheet that is open for as long as it is mounted. It covers dialogs and toasts, so it shows its
 * own progress and errors inline. It does not avoid the keyboard: a text field belongs on a `SubScreen`.
 */
export function BottomSheet({
  title,
  detail,
  onDismiss,
  children,
}: PropsWithChildren<BottomSheetProps>): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);

  useEffect(() => offset.set(withSpring(0, SPRING)), [offset]);

  function slideOut(): void {
    'worklet';
    offset.set(withTiming(height, { duration: MOTION_DURATION_MS }, () => scheduleOnRN(onDismiss)));
  }

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) slideOut();
      else offset.set(withSpring(0, SPRING));
    });
  const sheetMotion = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimMotion = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / height }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={() => slideOut()}
    >
      <GestureHandlerRootView style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}>
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }, scrimMotion]}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={() => slideOut()}
            style={styles.scrim}
          />
        </Animated.View>
        <Animated.View style={[styles.sheet, { backgroundColor: palette.surface }, sheetMotion]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.handle, { backgroundColor: palette.strongOutline }]} />
              <View style={styles.titleRow}>
                <AppText role="heading" variant="heading" style={styles.title}>
                  {title}
                </AppText>
                {detail !== undefined && (
                  <AppText variant="callout" isSecondary>
                    {detail}
                  </AppText>
                )}
              </View>
            </View>
          </GestureDetector>
          <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.md }]}>
            {children}
          </ScrollView>
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  scrim: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  header: { gap: SPACING.md, paddingHorizontal: 20, paddingTop: 10, paddingBottom: SPACING.card },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADII.pill, opacity: 0.5 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  content: { gap: SPACING.card, paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
});
