import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { PhotoCapture } from '@/components/photo/PhotoCapture';
import { PhotoFailureNotice } from '@/components/photo/PhotoFailureNotice';
import { applyPhotoValues, clearPhotoValues } from '@/domain/photoValues';
import { readingFormSchema } from '@/domain/readingForm';
import type { PhotoFailure, PhotoOutcome } from '@/services/recognizePhoto';
import type { ReadingFormStart } from '@/storage/readingEntry';

import { ReadingForm } from './ReadingForm';

interface ReadingEditorProps {
  start: ReadingFormStart;
  startsWithCamera: boolean;
}

type Step = 'initialCamera' | 'camera' | 'form';

/** Holds the form's values, so that they outlast a trip to the camera. */
export function ReadingEditor({ start, startsWithCamera }: ReadingEditorProps): ReactNode {
  const form = useForm({ defaultValues: start.initialValues, resolver: zodResolver(readingFormSchema) });
  const canUsePhoto = start.editedReading === null;
  const [step, setStep] = useState<Step>(canUsePhoto && startsWithCamera ? 'initialCamera' : 'form');
  const [photoFailure, setPhotoFailure] = useState<PhotoFailure | null>(null);

  function openCamera(): void {
    Keyboard.dismiss();
    setPhotoFailure(null);
    setStep('camera');
  }

  function applyOutcome(outcome: PhotoOutcome): void {
    if (typeof outcome === 'string') {
      form.reset(clearPhotoValues(form.getValues()));
      setPhotoFailure(outcome);
    } else {
      form.reset(applyPhotoValues(form.getValues(), outcome));
    }
    setStep('form');
  }

  if (step !== 'form') {
    return (
      <PhotoCapture
        isFirstStep={step === 'initialCamera'}
        onOutcome={applyOutcome}
        onShowForm={() => setStep('form')}
      />
    );
  }
  return (
    <FormProvider {...form}>
      <ReadingForm
        start={start}
        notice={photoFailure && <PhotoFailureNotice failure={photoFailure} onRetake={openCamera} />}
        onOpenCamera={canUsePhoto ? openCamera : undefined}
      />
    </FormProvider>
  );
}
