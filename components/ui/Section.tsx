import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { SectionLabel } from './SectionLabel';

interface SectionHeaderProps {
  title: string;
  /** Shown at the end of the title's line, such as a count. */
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <SectionLabel>{title}</SectionLabel>
      {detail !== undefined && (
        <AppText variant="caption" isSecondary>
          {detail}
        </AppText>
      )}
    </View>
  );
}

/** A labelled group, usually of one card. */
export function Section({ children, ...headerProps }: PropsWithChildren<SectionHeaderProps>): ReactNode {
  return (
    <View>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
