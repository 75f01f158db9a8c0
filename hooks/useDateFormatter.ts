import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormatter, type DateFormatter } from '@/locales/dateFormatter';

import { useToday } from './useClock';

export function useDateFormatter(): DateFormatter {
  const { t } = useTranslation();
  const today = useToday();
  return useMemo(() => createDateFormatter(t, today), [t, today]);
}
