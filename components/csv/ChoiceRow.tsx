import { type ReactNode, useState } from 'react';

import { BottomSheet } from '@/components/ui/BottomSheet';
import type { ChoiceControlProps } from '@/components/ui/Choice';
import { ListRow } from '@/components/ui/ListRow';
import { RadioList } from '@/components/ui/RadioList';

interface ChoiceRowProps<Value> extends ChoiceControlProps<Value> {
  subtitle?: string;
}

/** A row that shows the current choice, and opens a sheet with the others. */
export function ChoiceRow<Value>({
  label,
  subtitle,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(newValue: Value): void {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <>
      <ListRow
        title={label}
        subtitle={subtitle}
        value={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={label} detail={subtitle} onDismiss={() => setIsOpen(false)}>
          <RadioList label={label} choices={choices} value={value} onChange={selectValue} />
        </BottomSheet>
      )}
    </>
  );
}
