import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FlatCard } from '@/components/ui/FlatCard';
import { ListRow } from '@/components/ui/ListRow';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Section } from '@/components/ui/Section';
import type { FeedbackDraft } from '@/domain/feedback';
import { toDayNumber } from '@/domain/time';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useScreenQuery } from '@/hooks/useStorageQuery';

import { FeedbackForm } from './FeedbackForm';

const PREVIEW_CHARACTER_COUNT = 60;

function previewMessage(message: string): string {
  const characters = [...message.replace(/\s+/g, ' ')];
  return (
    characters.slice(0, PREVIEW_CHARACTER_COUNT).join('') +
    (characters.length > PREVIEW_CHARACTER_COUNT ? '…' : '')
  );
}

function DraftList({ drafts }: { drafts: FeedbackDraft[] }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  if (drafts.length === 0) return null;
  return (
    <Section title={t('feedback.drafts')}>
      <FlatCard hasRows>
        {drafts.map(({ id, category, message, updatedAt }) => (
          <ListRow
            key={id}
            title={previewMessage(message)}
            subtitle={`${t(`feedback.categories.${category}`)} · ${dates.formatRelativeDay(toDayNumber(updatedAt), 'short')}`}
            onPress={() => router.push({ pathname: '/feedback', params: { draftId: id } })}
          />
        ))}
      </FlatCard>
    </Section>
  );
}

/** A blank form above the stored drafts, or the draft that the `draftId` parameter names. */
export function FeedbackScreen(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();
  const drafts = useScreenQuery(['feedbackDrafts'], (storage) => storage.feedback.list());
  // Kept from the first render: sending deletes the draft before this screen has closed.
  const [draft] = useState(() => drafts.data?.find(({ id }) => id === draftId));
  if (draft) return <FeedbackForm draft={draft} />;
  return (
    <FeedbackForm>
      {drafts.isError ? <QueryFallback query={drafts} /> : <DraftList drafts={drafts.data ?? []} />}
    </FeedbackForm>
  );
}
