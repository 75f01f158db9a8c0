import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { closeScreen } from '@/components/navigation/closeScreen';
import type { ReadingRouteParams } from '@/components/navigation/openReadingForm';
import { SubScreen } from '@/components/navigation/SubScreen';
import { AppButton } from '@/components/ui/AppButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { READING_KINDS } from '@/domain/measurement';
import { useReadingFormStart } from '@/hooks/useReadingFormStart';

import { ReadingEditor } from './ReadingEditor';

/** Loads the form. The parameters can come from a link, so an unknown metric or member gets the default. */
export function ReadingScreen({ id, kind, memberId, start }: ReadingRouteParams): ReactNode {
  const { t } = useTranslation();
  const knownKind = READING_KINDS.find((candidate) => candidate === kind) ?? 'bp';
  const query = useReadingFormStart({ id, kind: knownKind, memberId });

  if (query.data) return <ReadingEditor start={query.data} startsWithCamera={start === 'camera'} />;
  return (
    <SubScreen isForm title={t(id === undefined ? 'entry.addTitle' : 'entry.editTitle')}>
      {query.data === null ? (
        <EmptyState
          isProblem
          icon="search-outline"
          title={t('entry.notFoundTitle')}
          message={t('entry.notFoundMessage')}
        >
          <AppButton label={t('common.back')} onPress={closeScreen} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} />
      )}
    </SubScreen>
  );
}
