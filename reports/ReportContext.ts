import type { TFunction } from 'i18next';

import type { UnitPreferences } from '@/domain/units';
import type { DateFormatter } from '@/locales/dateFormatter';

/** The language and units in which a trend is put into words. */
export interface ReportContext {
  t: TFunction;
  units: UnitPreferences;
  dates: DateFormatter;
}
