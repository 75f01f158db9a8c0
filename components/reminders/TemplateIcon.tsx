import type { ReactNode } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import type { IconName } from '@/constants/icons';
import type { Hue } from '@/constants/palette';
import type { ReminderTemplate } from '@/domain/reminder';
import { useAppTheme } from '@/hooks/useAppTheme';

const TEMPLATE_ICONS: Record<ReminderTemplate, { icon: IconName; hue: Hue }> = {
  medication: { icon: 'medkit', hue: 'teal' },
  insulin: { icon: 'eyedrop', hue: 'blue' },
  measurement: { icon: 'heart', hue: 'rose' },
  appointment: { icon: 'calendar', hue: 'purple' },
  custom: { icon: 'notifications', hue: 'amber' },
};

interface TemplateIconProps {
  template: ReminderTemplate;
  isDimmed?: boolean;
  size?: number;
}

export function TemplateIcon({ template, isDimmed = false, size }: TemplateIconProps): ReactNode {
  const { palette } = useAppTheme();
  const { icon, hue } = TEMPLATE_ICONS[template];
  return (
    <IconTile icon={icon} size={size} color={isDimmed ? palette.secondaryText : palette.hue[hue].graphic} />
  );
}
