import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppIcon } from './AppIcon';
import { Touchable } from './Touchable';

interface AppIconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** Draws the icon in the accent colour on a tinted circle. */
  isTinted?: boolean;
  color?: string;
}

export function AppIconButton({
  icon,
  label,
  onPress,
  isTinted = false,
  color,
}: AppIconButtonProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.circle, isTinted && { backgroundColor: palette.primaryContainer }]}>
        <AppIcon
          name={icon}
          size={isTinted ? 22 : 26}
          color={color ?? (isTinted ? palette.primary : palette.text)}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: { width: 38, height: 38, borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
