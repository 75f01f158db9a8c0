import { type ReactNode, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MemberChip } from '@/components/members/MemberChip';
import { FormExitGuard } from '@/components/navigation/FormExitGuard';
import { SubScreen } from '@/components/navigation/SubScreen';
import { AppButton } from '@/components/ui/AppButton';
import { Columns } from '@/components/ui/Columns';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { READING_KINDS } from '@/domain/measurement';
import { changeMember, hasUnsavedInput, type ReadingFormValues } from '@/domain/readingForm';
import { useLayout } from '@/hooks/useLayout';
import {
  useFormMember,
  useFormSelector,
  useFormValue,
  useReadingForm,
  useUpdateForm,
} from '@/hooks/useReadingForm';
import { useSaveReading } from '@/hooks/useSaveReading';
import type { ReadingFormStart } from '@/storage/readingEntry';

import { DeleteReadingButton } from './DeleteReadingButton';
import { DetailsCard } from './DetailsCard';
import { NoteCard } from './NoteCard';
import { UrgentDialog } from './UrgentDialog';
import { ValueCard } from './ValueCard';

interface ReadingFormProps {
  start: ReadingFormStart;
  /** Shown above the number fields. The keypad then stays closed, since it could scroll this out of view. */
  notice?: ReactNode;
  onOpenCamera?: () => void;
}

export function ReadingForm({ start, notice, onOpenCamera }: ReadingFormProps): ReactNode {
  const { editedReading, blankValuesByMember } = start;
  const { t } = useTranslation();
  const { hasTwoColumns } = useLayout();
  const { getValues, handleSubmit, reset } = useReadingForm();
  const updateForm = useUpdateForm();
  const kind = useFormValue('kind');
  const member = useFormMember();
  const initialValues = blankValuesByMember.get(member.id) ?? start.initialValues;
  const hasChanges = useFormSelector((values) =>
    hasUnsavedInput(values, blankValuesByMember.get(values.memberId) ?? start.initialValues),
  );
  const saving = useSaveReading(editedReading);
  const [isDismissed, setIsDismissed] = useState(false);

  function selectMember(memberId: string): void {
    const blankValues = blankValuesByMember.get(memberId);
    updateForm(blankValues ? changeMember(getValues(), initialValues, blankValues) : { memberId });
  }

  function revealErrors(errors: FieldErrors<ReadingFormValues>): void {
    // These two fields take no focus, so nothing would scroll their errors out from under the keyboard.
    if (Object.keys(errors).every((name) => name === 'time' || name === 'glucoseType')) Keyboard.dismiss();
  }

  return (
    <SubScreen
      isForm
      isWide={hasTwoColumns}
      title={t(editedReading ? 'entry.editTitle' : 'entry.addTitle')}
      control={<MemberChip member={member} onChange={selectMember} />}
      footer={
        <AppButton
          label={t('entry.save')}
          isLoading={saving.isPending}
          isDisabled={saving.isSuccess}
          onPress={() => void handleSubmit((entry) => saving.mutate(entry), revealErrors)()}
        />
      }
    >
      <Columns
        first={
          <>
            {editedReading === null && (
              <SegmentedControl
                label={t('readings.metric')}
                choices={READING_KINDS.map((value) => ({ value, label: t(`readings.shortKinds.${value}`) }))}
                value={kind}
                onChange={(newKind) => reset({ ...getValues(), kind: newKind })}
              />
            )}
            {notice}
            <ValueCard kind={kind} autoFocus={!notice} onOpenCamera={onOpenCamera} />
          </>
        }
        second={
          <>
            <DetailsCard kind={kind} />
            <NoteCard />
            {editedReading && (
              <DeleteReadingButton reading={editedReading} onDeleted={() => setIsDismissed(true)} />
            )}
          </>
        }
      />
      {saving.data?.urgentCondition && !isDismissed && (
        <UrgentDialog
          reading={saving.data.reading}
          condition={saving.data.urgentCondition}
          onDismiss={() => setIsDismissed(true)}
        />
      )}
      <FormExitGuard
        hasChanges={hasChanges && !saving.isSuccess}
        isFinished={isDismissed || saving.data?.urgentCondition === null}
      />
    </SubScreen>
  );
}
