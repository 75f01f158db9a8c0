import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusBadge } from '@/components/readings/StatusBadge';
import { StatusScaleBar } from '@/components/readings/StatusScaleBar';
import { ValueWithUnit } from '@/components/readings/ValueWithUnit';
import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/tokens';
import { ADULT_AGE_BY_KIND, usesAdultRanges } from '@/domain/age';
import { calculateBmi } from '@/domain/bmi';
import { measurementSchema } from '@/domain/measurement';
import { type ReadingFormValues, toMeasurementInput } from '@/domain/readingForm';
import { classifyMeasurement } from '@/domain/status';
import type { ScaledMeasurement } from '@/domain/statusScale';
import { getLocalDay } from '@/domain/time';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useToday } from '@/hooks/useClock';
import { useFormMember, useFormSelector, useFormValue } from '@/hooks/useReadingForm';
import { describeReference } from '@/locales/entryText';

function selectMeasurement(values: ReadingFormValues): ScaledMeasurement | null {
  // The pulse has no part in the status, which therefore stays while the pulse is half typed.
  const { data } = measurementSchema.safeParse({ ...toMeasurementInput(values), pulse: null });
  return data === undefined || data.kind === 'lipid' ? null : data;
}

/** The status, reference and scale of what is typed so far; for a child, the reason why there is none. */
export function LiveStatus({ kind }: { kind: ScaledMeasurement['kind'] }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const measurement = useFormSelector(selectMeasurement);
  const glucoseUnit = useFormValue('glucoseUnit');
  const time = useFormValue('time');
  const today = useToday();
  const isAdult = usesAdultRanges(useFormMember(), kind, time === null ? today : getLocalDay(time));
  const bmi = measurement?.kind === 'body' && (
    <ValueWithUnit
      variant="numberMedium"
      value={calculateBmi(measurement).toFixed(1)}
      unit={t('readings.fields.bmi')}
    />
  );

  if (!isAdult) {
    return (
      <View style={styles.container}>
        {bmi}
        <AppText variant="caption" isSecondary>
          {t('readings.noAdultStatusReason', { age: ADULT_AGE_BY_KIND[kind] })}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <View collapsable={false} aria-live="polite" style={styles.summary}>
        {measurement && (
          <View style={styles.result}>
            {bmi}
            <StatusBadge kind={kind} status={classifyMeasurement(measurement)} />
          </View>
        )}
        <AppText variant="caption" isSecondary style={styles.reference}>
          {measurement ? describeReference(measurement, glucoseUnit, t) : t(`entry.statusHints.${kind}`)}
        </AppText>
      </View>
      {measurement ? (
        <StatusScaleBar measurement={measurement} />
      ) : (
        <View style={[styles.emptyScale, { backgroundColor: palette.recessed }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingTop: SPACING.xs },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    minHeight: 24,
  },
  result: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  reference: { flexShrink: 1 },
  emptyScale: { height: 7, marginVertical: 4.5, borderRadius: RADII.pill },
});
