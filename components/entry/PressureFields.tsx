import { type ReactNode, useRef } from 'react';
import type { TextInputKeyPressEvent } from 'react-native';

import { createTypedInput, NUMBER_FIELDS_BY_KIND, type PressureField } from '@/domain/numberInput';
import { applyPressureTyping, PREVIOUS_FIELDS } from '@/domain/pressureTyping';
import { useReadingForm, useUpdateForm } from '@/hooks/useReadingForm';

import { LiveStatus } from './LiveStatus';
import { NumberErrors } from './NumberErrors';
import { type Focusable, NumberTile } from './NumberTile';
import { TileRow } from './TileRow';

export function PressureFields({ autoFocus }: { autoFocus: boolean }): ReactNode {
  const { getValues } = useReadingForm();
  const updateForm = useUpdateForm();
  const tilesRef = useRef<Partial<Record<PressureField, Focusable | null>>>({});

  function changeText(field: PressureField, typedText: string): void {
    const { systolic, diastolic, pulse } = getValues();
    const currentTexts = { systolic: systolic.text, diastolic: diastolic.text, pulse: pulse.text };
    const { texts, focusedField } = applyPressureTyping(currentTexts, field, typedText);
    updateForm(
      Object.fromEntries(Object.entries(texts).map(([name, text]) => [name, createTypedInput(text)])),
    );
    if (focusedField !== field) tilesRef.current[focusedField]?.focus();
  }

  function handleKeyPress(field: PressureField, event: TextInputKeyPressEvent): void {
    const previousField = PREVIOUS_FIELDS[field];
    if (event.nativeEvent.key !== 'Backspace' || previousField === null || getValues(field).text !== '')
      return;
    event.preventDefault();
    tilesRef.current[previousField]?.focus();
  }

  return (
    <>
      <TileRow>
        {NUMBER_FIELDS_BY_KIND.bp.map((field) => (
          <NumberTile
            key={field}
            ref={(tile) => {
              tilesRef.current[field] = tile;
            }}
            field={field}
            autoFocus={autoFocus && field === 'systolic'}
            inputMode="numeric"
            onChangeText={(text) => changeText(field, text)}
            onKeyPress={(event) => handleKeyPress(field, event)}
          />
        ))}
      </TileRow>
      <NumberErrors kind="bp" />
      <LiveStatus kind="bp" />
    </>
  );
}
