import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

/** The small upper-case label of a card or section. */
export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText role="heading" variant="captionStrong" isSecondary style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.2 },
});
