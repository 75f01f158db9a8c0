import { useScrollToTop } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayout } from '@/hooks/useLayout';

import { TAB_BAR_HEIGHT } from './FloatingTabBar';
import { FrostedBackdrop } from './FrostedBackdrop';

interface TabHeaderProps {
  title: string;
  /** The one control to the right of the title. */
  control?: ReactNode;
}

/** The large title, which scrolls away with the content. */
export function TabHeader({ title, control }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {control}
    </View>
  );
}

/** Returns the padding that keeps scrolling content clear of the system bars and the tab bar. */
export function useTabContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  const { hasNavigationRail } = useLayout();
  return {
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: insets.bottom + SPACING.lg + (hasNavigationRail ? 0 : TAB_BAR_HEIGHT),
    paddingLeft: SPACING.md + (hasNavigationRail ? 0 : insets.left),
    paddingRight: SPACING.md + insets.right,
  };
}

/** The background of a tab, with a frosted strip under the status bar. A tab with its own list uses it. */
export function TabFrame({ children }: PropsWithChildren): ReactNode {
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { backgroundColor: palette.background }]}>
      <View style={styles.boundedArea}>{children}</View>
      <View style={[styles.statusBarStrip, { height: insets.top }]}>
        <FrostedBackdrop color={palette.background} />
      </View>
    </View>
  );
}

/** A scrolling tab whose `children` are cards. */
export function TabScreen({ children, ...headerProps }: PropsWithChildren<TabHeaderProps>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const padding = useTabContentPadding();
  useScrollToTop(scrollRef);
  return (
    <TabFrame>
      <ScrollView ref={scrollRef} contentContainerStyle={[styles.content, padding]}>
        <TabHeader {...headerProps} />
        {children}
      </ScrollView>
    </TabFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center' },
  boundedArea: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  statusBarStrip: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  content: { flexGrow: 1, gap: SPACING.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.card,
    minHeight: MIN_TOUCH_SIZE,
  },
});
