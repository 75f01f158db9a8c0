import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';

interface ColumnsProps {
  first: ReactNode;
  second: ReactNode;
}

/** Two groups of cards: side by side in a wide window, otherwise one below the other. */
export function Columns({ first, second }: ColumnsProps): ReactNode {
  const { hasTwoColumns } = useLayout();
  const columnStyle = [styles.stack, hasTwoColumns && styles.column];
  return (
    <View style={hasTwoColumns ? styles.row : styles.stack}>
      <View style={columnStyle}>{first}</View>
      <View style={columnStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.card },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  column: { flex: 1 },
});
