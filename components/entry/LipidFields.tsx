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
import { UnitChips } from './UnitChips';

/** One lipid value with its own flag and reference. */
function LipidCell({ field }: { field: LipidField }): ReactNode {
  const { t } = useTranslation();
  const format = useNumberFormat();
  const mgdl = readStoredValue(field, useFormValue(field), format);
  const isValid = mgdl !== null && isInRange(mgdl, VALUE_RANGES.lipidMgdl);
  return (
    <>
      <NumberTile
        field={field}
        badge={isValid && <StatusBadge kind="lipid" status={classifyLipidValue(mgdl, field)} />}
      />
      <AppText variant="caption" isSecondary isCentered style={styles.reference}>
        {describeLipidReference(field, format.lipidUnit, t)}
      </AppText>
    </>
  );
}

export function LipidFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.unitRow}>
        <UnitChips unitField="lipidUnit" />
        <AppText variant="caption" isSecondary style={styles.hint}>
          {t('entry.statusHints.lipid')}
        </AppText>
      </View>
      <TileRow>
        <LipidCell field="tcMgdl" />
        <LipidCell field="tgMgdl" />
      </TileRow>
      <TileRow>
        <LipidCell field="hdlMgdl" />
        <LipidCell field="ldlMgdl" />
      </TileRow>
      <NumberErrors kind="lipid" />
    </>
  );
}

const styles = StyleSheet.create({
  unitRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  hint: { flexGrow: 1, flexBasis: 90 },
  reference: { paddingVertical: SPACING.xs },
});
