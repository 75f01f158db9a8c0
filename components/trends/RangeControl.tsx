import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import type { Choice } from '@/components/ui/Choice';
import { DateChip } from '@/components/ui/PickerChips';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/tokens';
import type { DayRange } from '@/domain/time';
import { MAX_RANGE_DAY_COUNT, MAX_RANGE_YEAR_COUNT, PRESET_DAY_COUNTS } from '@/domain/trends/trendRange';
import { useToday } from '@/hooks/useClock';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { RangeChoice } from '@/hooks/useTrendSelection';

interface CustomRangeProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
}

/** Each picker is bounded by the other date, so a reversed or overlong range cannot be chosen. */
function CustomRange({ range: { firstDay, lastDay }, onChange }: CustomRangeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const today = useToday();
  return (
    <View style={styles.dates}>
      <DateChip
        label={t('trends.firstDay')}
        text={formatDay(firstDay, 'full')}
        value={firstDay}
        minDay={lastDay - MAX_RANGE_DAY_COUNT + 1}
        maxDay={lastDay}
        onChange={(day) => onChange({ firstDay: day, lastDay })}
      />
      <AppIcon name="arrow-forward" size={16} />
      <DateChip
        label={t('trends.lastDay')}
        text={formatDay(lastDay, 'full')}
        value={lastDay}
        minDay={firstDay}
        maxDay={Math.min(Math.max(today, lastDay), firstDay + MAX_RANGE_DAY_COUNT - 1)}
        onChange={(day) => onChange({ firstDay, lastDay: day })}
      />
      <AppText variant="caption" isSecondary>
        {t('trends.rangeLimit', { yearCount: MAX_RANGE_YEAR_COUNT })}
      </AppText>
    </View>
  );
}

type PresetOrCustom = number | 'custom';

interface RangeControlProps {
  choice: RangeChoice;
  /** The days that `choice` covers. A custom range starts from them. */
  range: DayRange;
  onChange: (choice: RangeChoice) => void;
}

export function RangeControl({ choice, range, onChange }: RangeControlProps): ReactNode {
  const { t } = useTranslation();
  const isCustom = typeof choice !== 'number';
  const choices: Choice<PresetOrCustom>[] = [
    ...PRESET_DAY_COUNTS.map((dayCount) => ({
      value: dayCount,
      label: t('trends.presetRange', { dayCount }),
    })),
    { value: 'custom', label: t('trends.customRange') },
  ];
  return (
    <>
      <SegmentedControl<PresetOrCustom>
        label={t('trends.range')}
        choices={choices}
        value={isCustom ? 'custom' : choice}
        onChange={(value) => onChange(value === 'custom' ? range : value)}
      />
      {isCustom && <CustomRange range={range} onChange={onChange} />}
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: SPACING.sm },
});
