import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import { useAppTheme } from '@/hooks/useAppTheme';

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function AppIcon({ name, size = 20, color }: AppIconProps): ReactNode {
  const { palette } = useAppTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? palette.secondaryText} />;
}
