import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

interface FormRowProps {
  label: string;
  errorMessage?: string;
}

/** A row of a `FlatCard` with a label and its controls, which move below the label when they do not fit. */
export function FormRow({ label, errorMessage, children }: PropsWithChildren<FormRowProps>): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText style={styles.label}>{label}</AppText>
        <View style={styles.controls}>{children}</View>
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: 58, justifyContent: 'center', paddingHorizontal: SPACING.md, paddingVertical: 9 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
});
