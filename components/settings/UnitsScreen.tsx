import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation/SubScreen';
import { Footnote } from '@/components/ui/Footnote';
import { RadioList } from '@/components/ui/RadioList';
import { Section } from '@/components/ui/Section';
import { CONCENTRATION_UNITS, UNIT_SYMBOLS } from '@/domain/units';
import { useUnits, useUpdateSettings } from '@/hooks/useSettings';

const UNIT_CHOICES = CONCENTRATION_UNITS.map((value) => ({ value, label: UNIT_SYMBOLS[value] }));

export function UnitsScreen(): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const updateSettings = useUpdateSettings();
  return (
    <SubScreen title={t('settings.units')}>
      {(['glucose', 'lipid'] as const).map((kind) => (
        <Section key={kind} title={t(`readings.kinds.${kind}`)}>
          <RadioList
            label={t(`readings.kinds.${kind}`)}
            choices={UNIT_CHOICES}
            value={units[`${kind}Unit`]}
            onChange={(unit) => updateSettings({ [`${kind}Unit`]: unit })}
          />
        </Section>
      ))}
      <Footnote>{t('settings.unitsNote')}</Footnote>
    </SubScreen>
  );
}
