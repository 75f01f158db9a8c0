import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { FloatingTabBar } from '@/components/navigation/FloatingTabBar';
import { useLayout } from '@/hooks/useLayout';

export default function TabsLayout(): ReactNode {
  const { hasNavigationRail } = useLayout();
  return (
    <Tabs
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false, tabBarPosition: hasNavigationRail ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="history" />
      <Tabs.Screen name="trends" />
      <Tabs.Screen name="reminders" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
