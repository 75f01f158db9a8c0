import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

interface FlatCardProps extends ViewProps {
  /** Treats each child as a full-width row, with dividers between them. */
  hasRows?: boolean;
}

function insertDividers(children: ReactNode): ReactNode {
  return Children.toArray(children).map((row, index) => (
    <Fragment key={isValidElement(row) ? row.key : index}>
      {index > 0 && <Divider />}
      {row}
    </Fragment>
  ));
}

/** The plain card of lists and forms. */
export function FlatCard({ hasRows = false, style, children, ...viewProps }: FlatCardProps): ReactNode {
  const { palette } = useAppTheme();
  const colors = { backgroundColor: palette.surface, boxShadow: palette.flatShadow };
  return (
    <View style={[styles.card, !hasRows && styles.padded, colors, style]} {...viewProps}>
      {hasRows ? insertDividers(children) : children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.lg },
  padded: { padding: SPACING.md },
});
