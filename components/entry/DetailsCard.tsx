import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppSwitch } from '@/components/ui/AppSwitch';
import type { Choice } from '@/components/ui/Choice';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FlatCard } from '@/components/ui/FlatCard';
import { FormRow } from '@/components/ui/FormRow';
import { ARMS, POSTURES, type ReadingKind } from '@/domain/measurement';
import { useFormValue, useUpdateForm } from '@/hooks/useReadingForm';

import { TimeRow } from './TimeRow';

/** Tapping the selected chip clears the field. */
function ChoiceRow({ name, choices }: { name: 'arm' | 'posture'; choices: Choice<string>[] }): ReactNode {
  const { t } = useTranslation();
  const value = useFormValue(name);
  const updateForm = useUpdateForm();
  const label = t(`entry.${name}`);
  return (
    <FormRow label={label}>
      <ChoiceChips
        label={label}
        choices={choices}
        value={value}
        onChange={(choice) => updateForm({ [name]: choice === value ? null : choice })}
      />
    </FormRow>
  );
}

function SwitchRow({ name }: { name: 'exercised' | 'medicated' }): ReactNode {
  const { t } = useTranslation();
  const value = useFormValue(name);
  const updateForm = useUpdateForm();
  const label = t(`readings.${name}`);
  return (
    <FormRow label={label}>
      <AppSwitch label={label} value={value} onChange={(isOn) => updateForm({ [name]: isOn })} />
    </FormRow>
  );
}

/** When and how the reading was taken. */
export function DetailsCard({ kind }: { kind: ReadingKind }): ReactNode {
  const { t } = useTranslation();
  const arms = ARMS.map((arm) => ({ value: arm, label: t(`entry.arms.${arm}`) }));
  const postures = POSTURES.map((posture) => ({ value: posture, label: t(`readings.postures.${posture}`) }));
  return (
    <FlatCard hasRows>
      <TimeRow />
      {kind === 'bp' && <ChoiceRow name="arm" choices={arms} />}
      {kind === 'bp' && <ChoiceRow name="posture" choices={postures} />}
      {kind === 'glucose' && <SwitchRow name="exercised" />}
      {kind === 'glucose' && <SwitchRow name="medicated" />}
    </FlatCard>
  );
}
