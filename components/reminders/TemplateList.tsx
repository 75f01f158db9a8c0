import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { FlatCard } from '@/components/ui/FlatCard';
import { ListRow } from '@/components/ui/ListRow';
import { REMINDER_TEMPLATES, type ReminderTemplate } from '@/domain/reminder';

import { TemplateIcon } from './TemplateIcon';

interface TemplateListProps {
  onSelect: (template: ReminderTemplate) => void;
  style?: StyleProp<ViewStyle>;
}

export function TemplateList({ onSelect, style }: TemplateListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FlatCard hasRows style={style}>
      {REMINDER_TEMPLATES.map((template) => (
        <ListRow
          key={template}
          leading={<TemplateIcon template={template} />}
          title={t(`reminders.templates.${template}.name`)}
          subtitle={t(`reminders.templates.${template}.hint`)}
          onPress={() => onSelect(template)}
        />
      ))}
    </FlatCard>
  );
}
