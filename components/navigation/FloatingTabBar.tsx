import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_FORM_WIDTH, RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayout } from '@/hooks/useLayout';

import { FrostedBackdrop } from './FrostedBackdrop';

export const TAB_BAR_HEIGHT = 62;
const RAIL_WIDTH = 84;

const TAB_ICONS = {
  index: 'home',
  history: 'list',
  trends: 'stats-chart',
  reminders: 'alarm',
  settings: 'settings',
} as const;

type TabName = keyof typeof TAB_ICONS;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { hasNavigationRail } = useLayout();
  const color = isSelected ? palette.primary : palette.secondaryText;
  const label = t(`common.tabs.${name}`);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[
        styles.tab,
        hasNavigationRail ? styles.railTab : styles.barTab,
        isSelected && { backgroundColor: palette.primaryContainer },
      ]}
    >
      <AppIcon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={23} color={color} />
      <AppText variant="tabLabel" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A pill that floats over the bottom of the screen, or a rail beside it in a wide window. */
export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { palette } = useAppTheme();
  const { hasNavigationRail } = useLayout();
  const insets = useSafeAreaInsets();

  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as TabName}
      isSelected={index === state.index}
      onPress={() => {
        // A screen that is already selected scrolls to its top on this event.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        navigation.navigate(route.name, route.params);
      }}
    />
  ));
  const frame = [styles.frame, { borderColor: palette.outline, boxShadow: palette.cardShadow }];
  const container = hasNavigationRail
    ? [styles.railContainer, { paddingLeft: insets.left + SPACING.md, backgroundColor: palette.background }]
    : [styles.barContainer, { bottom: insets.bottom + SPACING.sm }];

  return (
    <View style={container}>
      <View role="tablist" style={[frame, hasNavigationRail ? styles.rail : styles.bar]}>
        <FrostedBackdrop color={palette.tabBar} borderRadius={TAB_BAR_HEIGHT / 2} />
        {tabs}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  barContainer: { position: 'absolute', left: SPACING.card, right: SPACING.card, pointerEvents: 'box-none' },
  railContainer: { justifyContent: 'center' },
  frame: { padding: SPACING.xs, borderWidth: 1, borderRadius: TAB_BAR_HEIGHT / 2 },
  bar: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    height: TAB_BAR_HEIGHT,
  },
  rail: { width: RAIL_WIDTH },
  tab: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.sheet - 2 },
  barTab: { flexGrow: 1, minWidth: 48 },
  railTab: { height: 62 },
});
