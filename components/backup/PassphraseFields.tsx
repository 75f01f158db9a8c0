import { type ReactNode, useRef, useState } from 'react';
import { type Control, Controller, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AppSwitch } from '@/components/ui/AppSwitch';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { FlatCard } from '@/components/ui/FlatCard';
import { FormRow } from '@/components/ui/FormRow';
import { SPACING } from '@/constants/tokens';

interface PassphraseField<Values extends FieldValues> {
  name: Path<Values>;
  label: string;
  hint?: string;
  errorMessage?: string;
}

interface PassphraseFieldsProps<Values extends FieldValues> {
  control: Control<Values>;
  fields: PassphraseField<Values>[];
  /** Called by the return key of the last field. */
  onSubmit: () => void;
}

/** A card of masked fields, with a switch that shows their text. */
export function PassphraseFields<Values extends FieldValues>({
  control,
  fields,
  onSubmit,
}: PassphraseFieldsProps<Values>): ReactNode {
  const { t } = useTranslation();
  const [isTextShown, setIsTextShown] = useState(false);
  const inputsRef = useRef<(TextInput | null)[]>([]);

  return (
    <FlatCard hasRows>
      <View style={styles.fields}>
        {fields.map(({ name, ...texts }, index) => {
          const isLast = index === fields.length - 1;
          return (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field }) => (
                <AppTextInput
                  {...texts}
                  ref={(input: TextInput | null) => {
                    inputsRef.current[index] = input;
                    field.ref(input);
                  }}
                  value={field.value}
                  onChangeText={field.onChange}
                  secureTextEntry={!isTextShown}
                  autoCapitalize="none"
                  autoComplete="off"
                  autoCorrect={false}
                  returnKeyType={isLast ? 'done' : 'next'}
                  submitBehavior="submit"
                  onSubmitEditing={() => (isLast ? onSubmit() : inputsRef.current[index + 1]?.focus())}
                />
              )}
            />
          );
        })}
      </View>
      <FormRow label={t('backup.showPassphrase')}>
        <AppSwitch label={t('backup.showPassphrase')} value={isTextShown} onChange={setIsTextShown} />
      </FormRow>
    </FlatCard>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.card, padding: SPACING.md } });
