import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MAX_FORM_WIDTH, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLayout } from '@/hooks/useLayout';

const MAX_TWO_COLUMN_WIDTH = 880;

/** A scrolling screen without a header, for the start of the app and for dead ends. */
export function PlainScreen({ children }: PropsWithChildren): ReactNode {
  const { palette } = useAppTheme();
  const maxWidth = useLayout().hasTwoColumns ? MAX_TWO_COLUMN_WIDTH : MAX_FORM_WIDTH;
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: palette.background }]}>
      <ScrollView contentContainerStyle={[styles.content, { maxWidth }]}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignSelf: 'center', width: '100%', padding: SPACING.md },
});
