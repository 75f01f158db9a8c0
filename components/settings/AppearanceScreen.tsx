import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SubScreen } from '@/components/navigation/SubScreen';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { FlatCard } from '@/components/ui/FlatCard';
import { Footnote } from '@/components/ui/Footnote';
import { RadioList } from '@/components/ui/RadioList';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { getPalette, ON_GRAPHIC_COLOR } from '@/constants/palette';
import { MAX_CONTROL_FONT_SCALE, RADII, SPACING } from '@/constants/tokens';
import { type Accent, ACCENTS, THEME_SETTINGS } from '@/domain/settings';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';

function AccentSwatch({ accent }: { accent: Accent }): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const isChecked = useSetting('accent') === accent;
  const color = getPalette(useAppTheme().dark ? 'dark' : 'light', accent).accent;
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      onPress={() => updateSettings({ accent })}
      style={styles.swatch}
    >
      <View style={[styles.circle, { backgroundColor: color }]}>
        {isChecked && <AppIcon name="checkmark" size={28} color={ON_GRAPHIC_COLOR} />}
      </View>
      <AppText variant="callout" isSecondary={!isChecked} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {t(`settings.accents.${accent}`)}
      </AppText>
    </Touchable>
  );
}

export function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <SubScreen title={t('settings.appearance')}>
      <Section title={t('settings.theme')}>
        <RadioList
          label={t('settings.theme')}
          choices={THEME_SETTINGS.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={useSetting('theme')}
          onChange={(theme) => updateSettings({ theme })}
        />
      </Section>
      <Section title={t('settings.accent')}>
        <FlatCard role="radiogroup" aria-label={t('settings.accent')} style={styles.swatches}>
          {ACCENTS.map((accent) => (
            <AccentSwatch key={accent} accent={accent} />
          ))}
        </FlatCard>
      </Section>
      <Footnote>{t('settings.appearanceNote')}</Footnote>
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  swatch: { width: '33.33%', alignItems: 'center', gap: SPACING.xs },
  circle: { width: 52, height: 52, borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
