import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import type { Hue } from '@/constants/palette';
import { SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { IconTile } from './IconTile';

export interface Point {
  icon: IconName;
  hue: Hue;
  title: string;
  detail: string;
}

/** Statements with an icon, a title and an explanation each. */
export function PointList({ points }: { points: Point[] }): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View style={styles.list}>
      {points.map(({ icon, hue, title, detail }) => (
        <View key={title} accessible style={styles.point}>
          <IconTile icon={icon} color={palette.hue[hue].graphic} size={40} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="callout" isSecondary>
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  point: { flexDirection: 'row', gap: SPACING.card },
  texts: { flex: 1 },
});
