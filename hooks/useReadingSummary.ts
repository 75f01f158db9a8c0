import { useTranslation } from 'react-i18next';

import type { Reading } from '@/domain/reading';
import { describeReading } from '@/locales/readingText';

import { useDateFormatter } from './useDateFormatter';
import { useUnits } from './useSettings';

/** Returns a text such as `190/125 mmHg · Today 07:42`. */
export function useReadingSummary(reading: Reading): string {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const { value, unit } = describeReading(reading, useUnits(), t);
  return `${value} ${unit} · ${dates.formatRelativeTime(reading)}`;
}
