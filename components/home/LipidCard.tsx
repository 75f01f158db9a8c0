import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusBadge } from '@/components/readings/StatusBadge';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import { LIPID_FIELDS, type LipidField } from '@/domain/measurement';
import type { ReadingOf } from '@/domain/reading';
import { classifyLipidValue, getStatusTone, listLipidValues } from '@/domain/status';
import { getLocalDay } from '@/domain/time';
import { formatLipid, UNIT_SYMBOLS } from '@/domain/units';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useLayout } from '@/hooks/useLayout';
import { useSetting } from '@/hooks/useSettings';

import { MetricCard } from './MetricCard';

/** Names the value that is out of range, such as `LDL above`, when there is exactly one. */
function describeOnlyFlag(reading: ReadingOf<'lipid'>, t: TFunction): string | undefined {
  const [flag, ...otherFlags] = listLipidValues(reading).filter(({ status }) => status !== 'normal');
  if (!flag || otherFlags.length > 0) return undefined;
  const name = t(`readings.shortLipids.${flag.field}`);
  return t(flag.status === 'high' ? 'home.lipidAbove' : 'home.lipidBelow', { name });
}

function LipidCell({ field, mgdl }: { field: LipidField; mgdl: number | null }): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { isCompact } = useLayout();
  const unit = useSetting('lipidUnit');
  const status = mgdl === null ? 'normal' : classifyLipidValue(mgdl, field);
  const color = status === 'normal' ? palette.text : palette.status[getStatusTone('lipid', status)].text;
  return (
    <View style={isCompact ? styles.wideCell : styles.cell}>
      <View style={styles.value}>
        <AppText variant="numberSmall" color={color} numberOfLines={1}>
          {mgdl === null ? '–' : formatLipid(mgdl, unit, field)}
        </AppText>
        {status !== 'normal' && (
          <AppIcon name={status === 'high' ? 'arrow-up' : 'arrow-down'} size={15} color={color} />
        )}
      </View>
      <AppText variant="caption" isSecondary>
        {t(`readings.shortLipids.${field}`)}
      </AppText>
    </View>
  );
}

export function LipidCard({ reading }: { reading: ReadingOf<'lipid'> | undefined }): ReactNode {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const unit = useSetting('lipidUnit');
  if (!reading) return <MetricCard kind="lipid" />;
  return (
    <MetricCard
      kind="lipid"
      accessory={<StatusBadge kind="lipid" status={reading.status} label={describeOnlyFlag(reading, t)} />}
    >
      <View style={styles.cells}>
        {LIPID_FIELDS.map((field) => (
          <LipidCell key={field} field={field} mgdl={reading[field]} />
        ))}
      </View>
      <AppText variant="caption" isSecondary style={styles.footnote}>
        {`${UNIT_SYMBOLS[unit]} · ${dates.formatRelativeDay(getLocalDay(reading), 'short')}`}
      </AppText>
    </MetricCard>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  cell: { flexGrow: 1, minWidth: '22%' },
  wideCell: { width: '50%' },
  value: { flexDirection: 'row', alignItems: 'center' },
  footnote: { marginTop: SPACING.xs },
});
