import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ValueWithUnit } from '@/components/readings/ValueWithUnit';
import { AppText } from '@/components/ui/AppText';
import { GradientCard } from '@/components/ui/GradientCard';
import { IconTile } from '@/components/ui/IconTile';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/tokens';
import { useLayout } from '@/hooks/useLayout';

export interface Figure {
  icon: IconName;
  color: string;
  label: string;
  value: string;
  unit?: string;
  detail: string;
}

interface FigureCardProps {
  title?: string;
  figures: Figure[];
}

/** A card of numbers with an icon each, two to a line. */
export function FigureCard({ title, figures }: FigureCardProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <GradientCard style={styles.card}>
      {title !== undefined && <SectionLabel>{title}</SectionLabel>}
      <View style={styles.figures}>
        {figures.map(({ icon, color, label, value, unit, detail }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={[label, unit === undefined ? value : `${value} ${unit}`, detail].join(', ')}
            style={[styles.figure, { width: isCompact ? '100%' : '50%' }]}
          >
            <IconTile icon={icon} color={color} />
            <View style={styles.texts}>
              <AppText variant="caption" isSecondary>
                {label}
              </AppText>
              <ValueWithUnit variant="numberSmall" value={value} unit={unit} />
              <AppText variant="caption" isSecondary>
                {detail}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.card },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.card },
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  texts: { flex: 1, paddingRight: SPACING.xs },
});
