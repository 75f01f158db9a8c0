import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ADULT_AGE_BY_KIND } from '@/domain/age';
import type { ReadingKind } from '@/domain/measurement';

/** Says why a child's card has no status. */
export function ChildRangeNote({ kind }: { kind: ReadingKind }): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" isSecondary>
      {t('home.noAdultRange', { age: ADULT_AGE_BY_KIND[kind] })}
    </AppText>
  );
}
