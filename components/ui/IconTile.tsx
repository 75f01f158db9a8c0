import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { withOpacity } from '@/constants/palette';

import { AppIcon } from './AppIcon';

interface IconTileProps {
  icon: IconName;
  color: string;
  size?: number;
}

/** An icon on a rounded square of its own colour. */
export function IconTile({ icon, color, size = 36 }: IconTileProps): ReactNode {
  const tile = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: withOpacity(color, 0.15),
  };
  return (
    <View style={[styles.tile, tile]}>
      <AppIcon name={icon} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
