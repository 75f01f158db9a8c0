import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { readingFormSchema } from '@/domain/readingForm';
import type { ReadingFormStart } from '@/hooks/useReadingFormStart';

import { ReadingForm } from './ReadingForm';

export function ReadingEditor({ start }: { start: ReadingFormStart; startsWithCamera: boolean }): ReactNode {
  const form = useForm({ defaultValues: start.initialValues, resolver: zodResolver(readingFormSchema) });
  return (
    <FormProvider {...form}>
      <ReadingForm start={start} />
    </FormProvider>
  );
}
