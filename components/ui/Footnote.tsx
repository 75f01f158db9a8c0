import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';

/** An explanation below a card. */
export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="caption" isSecondary style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: SPACING.xs } });
