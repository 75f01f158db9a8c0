import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusBadge } from '@/components/readings/StatusBadge';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import type { LipidField } from '@/domain/measurement';
import { readStoredValue } from '@/domain/numberInput';
import { isInRange, VALUE_RANGES } from '@/domain/ranges';
import { classifyLipidValue } from '@/domain/status';
import { useFormValue, useNumberFormat } from '@/hooks/useReadingForm';
import { describeLipidReference } from '@/locales/entryText';

import { NumberErrors } from './NumberErrors';
import { NumberTile } from './NumberTile';
import { TileRow } from './TileRow';

/** One lipid value with its own flag and reference. */
function LipidCell({ field }: { field: LipidField }): ReactNode {
  const { t } = useTranslation();
  const format = useNumberFormat();
  const mgdl = readStoredValue(field, useFormValue(field), format);
  return (
    <>
      <NumberTile field={field} />
      <View aria-live="polite" style={styles.summary}>
        {mgdl !== null && isInRange(mgdl, VALUE_RANGES.lipidMgdl) && (
          <StatusBadge kind="lipid" status={classifyLipidValue(mgdl, field)} />
        )}
        <AppText variant="caption" isSecondary>
          {describeLipidReference(field, format.lipidUnit, t)}
        </AppText>
      </View>
    </>
  );
}

export function LipidFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TileRow>
        <LipidCell field="tcMgdl" />
        <LipidCell field="tgMgdl" />
      </TileRow>
      <TileRow>
        <LipidCell field="hdlMgdl" />
        <LipidCell field="ldlMgdl" />
      </TileRow>
      <NumberErrors kind="lipid" />
      <AppText variant="caption" isSecondary isCentered>
        {t('entry.statusHints.lipid')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
    minHeight: 24,
    marginTop: 6,
  },
});
