import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { APP_VERSION, FEEDBACK_EMAIL } from '@/constants/appInfo';
import { useServices } from '@/context/RuntimeProvider';
import { buildMailtoUrl, type Feedback } from '@/domain/feedback';

import { useStorageMutation } from './useStorageMutation';
import { useToast } from './useToast';

/** Hands feedback to the mail app and deletes its draft, or stores the draft when no mail app opens. */
export function useSendFeedback(draftId: string | undefined): UseMutationResult<void, Error, Feedback> {
  const { t } = useTranslation();
  const { links, random } = useServices();
  const showToast = useToast();
  const [id] = useState(() => draftId ?? random.createId());

  async function openMailApp({ category, message }: Feedback): Promise<boolean> {
    const subject = t('feedback.subject', {
      version: APP_VERSION,
      category: t(`feedback.categories.${category}`),
    });
    try {
      await links.openUrl(buildMailtoUrl(FEEDBACK_EMAIL, subject, message));
      return true;
    } catch {
      return false;
    }
  }

  return useStorageMutation(async (storage, feedback: Feedback) => {
    if (await openMailApp(feedback)) {
      await storage.feedback.delete(id);
    } else {
      await storage.feedback.save({ ...feedback, id, updatedAt: Date.now() });
      showToast(t('feedback.savedAsDraft'));
    }
  });
}
