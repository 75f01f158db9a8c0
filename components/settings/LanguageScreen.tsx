import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SubScreen } from '@/components/navigation/SubScreen';
import { RadioList } from '@/components/ui/RadioList';
import { LANGUAGE_SETTINGS } from '@/domain/settings';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';

export function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <SubScreen title={t('settings.language')}>
      <RadioList
        label={t('settings.language')}
        choices={LANGUAGE_SETTINGS.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
        value={useSetting('language')}
        onChange={(language) => updateSettings({ language })}
      />
    </SubScreen>
  );
}
