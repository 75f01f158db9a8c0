import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/navigation/TabScreen';
import { AppText } from '@/components/ui/AppText';
import { Columns } from '@/components/ui/Columns';
import { FlatCard } from '@/components/ui/FlatCard';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { APP_VERSION } from '@/constants/appInfo';
import type { IconName } from '@/constants/icons';
import type { Hue } from '@/constants/palette';
import { toDayNumber } from '@/domain/time';
import { UNIT_SYMBOLS } from '@/domain/units';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useToday } from '@/hooks/useClock';
import { useSetting, useUnits } from '@/hooks/useSettings';

import { MembersCard } from './MembersCard';

interface SettingsRowProps {
  icon: IconName;
  /** Grey without one. */
  hue?: Hue;
  title: string;
  value?: string;
  href: Href;
}

function SettingsRow({ icon, hue, title, value, href }: SettingsRowProps): ReactNode {
  const { palette } = useAppTheme();
  const color = hue ? palette.hue[hue].graphic : palette.secondaryText;
  return (
    <ListRow
      leading={<IconTile icon={icon} color={color} />}
      title={title}
      value={value}
      onPress={() => router.navigate(href)}
    />
  );
}

function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const { glucoseUnit, lipidUnit } = useUnits();
  const language = useSetting('language');
  const theme = useSetting('theme');
  const unitsText = [...new Set([glucoseUnit, lipidUnit])].map((unit) => UNIT_SYMBOLS[unit]).join(', ');
  return (
    <Section title={t('settings.preferences')}>
      <FlatCard hasRows>
        <SettingsRow icon="water" hue="blue" title={t('settings.units')} value={unitsText} href="/units" />
        <SettingsRow
          icon="language"
          hue="purple"
          title={t('settings.language')}
          value={t(`settings.languages.${language}`)}
          href="/language"
        />
        <SettingsRow
          icon="color-palette"
          hue="amber"
          title={t('settings.appearance')}
          value={t(`settings.themes.${theme}`)}
          href="/appearance"
        />
      </FlatCard>
    </Section>
  );
}

function DataSection(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const lastBackupAt = useSetting('lastBackupAt');

  function describeLastBackup(): string {
    if (lastBackupAt === null) return t('settings.neverBackedUp');
    const dayCount = today - toDayNumber(lastBackupAt);
    return dayCount > 0 ? t('settings.daysAgo', { count: dayCount }) : t('dates.today');
  }

  return (
    <Section title={t('settings.yourData')}>
      <FlatCard hasRows>
        <SettingsRow
          icon="shield-checkmark"
          hue="green"
          title={t('settings.backUp')}
          value={describeLastBackup()}
          href="/backup"
        />
        <SettingsRow icon="refresh" hue="teal" title={t('settings.restore')} href="/restore" />
        <SettingsRow icon="document-text" hue="blue" title={t('settings.exportCsv')} href="/export-csv" />
        <SettingsRow icon="download" hue="blue" title={t('settings.importCsv')} href="/import-csv" />
      </FlatCard>
    </Section>
  );
}

function AboutSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.about')}>
      <FlatCard hasRows>
        <SettingsRow icon="chatbubble" title={t('settings.feedback')} href="/feedback" />
        <SettingsRow icon="information-circle" title={t('settings.disclaimer')} href="/disclaimer" />
        <SettingsRow icon="lock-closed" title={t('settings.privacy')} href="/privacy" />
      </FlatCard>
    </Section>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.settings')}>
      <Columns
        first={
          <>
            <MembersCard />
            <PreferencesSection />
          </>
        }
        second={
          <>
            <DataSection />
            <AboutSection />
          </>
        }
      />
      <AppText variant="caption" isSecondary isCentered>
        {t('settings.version', { version: APP_VERSION })}
      </AppText>
    </TabScreen>
  );
}
