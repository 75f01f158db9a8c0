import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';

/** Equally wide cells in a row, or one below the other when the text is large. */
export function TileRow({ children }: PropsWithChildren): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View style={[styles.cells, !isCompact && styles.row]}>
      {Children.map(children, (child) => (
        <View style={!isCompact && styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
