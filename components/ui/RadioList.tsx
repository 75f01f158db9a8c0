import type { ReactNode } from 'react';

import { useAppTheme } from '@/hooks/useAppTheme';

import { AppIcon } from './AppIcon';
import type { ChoiceControlProps } from './Choice';
import { FlatCard } from './FlatCard';
import { ListRow } from './ListRow';

/** A card with one row per choice. */
export function RadioList<Value>({ label, choices, value, onChange }: ChoiceControlProps<Value>): ReactNode {
  const { palette } = useAppTheme();
  return (
    <FlatCard hasRows role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const isChecked = choice.value === value;
        return (
          <ListRow
            key={String(choice.value)}
            title={choice.label}
            leading={choice.leading}
            subtitle={choice.description}
            isChecked={isChecked}
            onPress={() => onChange(choice.value)}
            trailing={
              <AppIcon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                color={isChecked ? palette.primary : palette.strongOutline}
              />
            }
          />
        );
      })}
    </FlatCard>
  );
}
