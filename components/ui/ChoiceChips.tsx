import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';

import { AppChip } from './AppChip';
import type { ChoiceControlProps } from './Choice';

/** A wrapping row of chips. */
function ChipGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

/** `onChange` also fires for the selected chip, so that an optional field can clear itself. */
export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceControlProps<Value>): ReactNode {
  return (
    <ChipGroup label={label}>
      {choices.map((choice) => (
        <AppChip
          key={String(choice.value)}
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 6, rowGap: SPACING.sm },
});
