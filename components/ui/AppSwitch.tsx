import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { SPACING } from '@/constants/tokens';

interface AppSwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function AppSwitch({ label, value, onChange }: AppSwitchProps): ReactNode {
  // Unlike View, Switch does not translate `aria-label`.
  return (
    <Switch
      accessible
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      hitSlop={SPACING.card}
    />
  );
}
