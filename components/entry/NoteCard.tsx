import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { FlatCard } from '@/components/ui/FlatCard';
import { MAX_NOTE_LENGTH } from '@/domain/reading';
import { useReadingForm } from '@/hooks/useReadingForm';
import { describeIssue } from '@/locales/validationText';

/** A note that is too long gets an error. `maxLength` would cut a pasted one without saying so. */
export function NoteCard(): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value, onChange, ref: inputRef },
    fieldState: { error },
  } = useController({ control: useReadingForm().control, name: 'note' });
  return (
    <FlatCard>
      <AppTextInput
        ref={inputRef}
        multiline
        label={t('entry.notes')}
        hint={`${value.length}/${MAX_NOTE_LENGTH}`}
        placeholder={t('entry.notesPlaceholder')}
        value={value}
        onChangeText={onChange}
        errorMessage={describeIssue(t, error, { max: MAX_NOTE_LENGTH })}
      />
    </FlatCard>
  );
}
