import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportContext } from '@/reports/ReportContext';

import { useDateFormatter } from './useDateFormatter';
import { useUnits } from './useSettings';

export function useReportContext(): ReportContext {
  const { t } = useTranslation();
  const units = useUnits();
  const dates = useDateFormatter();
  return useMemo(() => ({ t, units, dates }), [t, units, dates]);
}
