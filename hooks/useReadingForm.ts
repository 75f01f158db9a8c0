import { useFormContext, type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import { useFamily } from '@/context/FamilyContext';
import type { Member } from '@/domain/member';
import type { NumberFormat } from '@/domain/numberInput';
import type { ReadingEntry, ReadingFormChanges, ReadingFormValues } from '@/domain/readingForm';

export type ReadingFormApi = UseFormReturn<ReadingFormValues, unknown, ReadingEntry>;

export function useReadingForm(): ReadingFormApi {
  return useFormContext<ReadingFormValues, unknown, ReadingEntry>();
}

/** Re-renders the caller only when the field `name` changes. */
export function useFormValue<Name extends keyof ReadingFormValues>(name: Name): ReadingFormValues[Name] {
  return useWatch({ name });
}

/** Re-renders the caller only when the result of `select` changes. */
export function useFormSelector<Result>(select: (values: ReadingFormValues) => Result): Result {
  return useWatch({ control: useReadingForm().control, compute: select });
}

export function useNumberFormat(): NumberFormat {
  return {
    glucoseUnit: useFormValue('glucoseUnit'),
    lipidUnit: useFormValue('lipidUnit'),
    glucoseType: useFormValue('glucoseType'),
  };
}

/** Returns the member whom the reading belongs to. */
export function useFormMember(): Member {
  const { members, selectedMember } = useFamily();
  const memberId = useFormValue('memberId');
  return members.find(({ id }) => id === memberId) ?? selectedMember;
}

/** Returns a setter for several fields. After a refused save it revalidates all, since errors span fields. */
export function useUpdateForm(): (changes: ReadingFormChanges) => void {
  const { setValue, trigger } = useReadingForm();
  const { isSubmitted } = useFormState();
  return (changes) => {
    for (const [name, value] of Object.entries(changes)) setValue(name as keyof ReadingFormValues, value);
    if (isSubmitted) void trigger();
  };
}
