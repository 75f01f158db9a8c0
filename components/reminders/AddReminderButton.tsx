import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { SPACING } from '@/constants/tokens';
import type { ReminderTemplate } from '@/domain/reminder';

import { openReminderForm } from './openReminderForm';
import { TemplateList } from './TemplateList';

/** Opens the sheet of templates. */
export function AddReminderButton(): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectTemplate(template: ReminderTemplate): void {
    setIsSheetOpen(false);
    openReminderForm({ template });
  }

  return (
    <>
      <AppButton
        variant="pill"
        icon="add"
        label={t('common.add')}
        accessibilityLabel={t('reminders.addReminder')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={t('reminders.templateSheetTitle')} onDismiss={() => setIsSheetOpen(false)}>
          <TemplateList onSelect={selectTemplate} style={styles.list} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { marginHorizontal: -SPACING.card, boxShadow: [] } });
