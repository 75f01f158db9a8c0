import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { FlatCard } from '@/components/ui/FlatCard';
import { SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

interface QuestionCardProps {
  question: string;
  detail?: string;
  isAnswered: boolean;
}

/** A question about the file, outlined until it has an answer. `children` are the controls. */
export function QuestionCard({
  question,
  detail,
  isAnswered,
  children,
}: PropsWithChildren<QuestionCardProps>): ReactNode {
  const { caution, best } = useAppTheme().palette.status;
  return (
    <FlatCard style={[styles.card, { borderColor: isAnswered ? 'transparent' : caution.graphic }]}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText role="heading" variant="bodyStrong">
            {question}
          </AppText>
          {detail !== undefined && (
            <AppText variant="callout" isSecondary>
              {detail}
            </AppText>
          )}
        </View>
        <AppIcon
          name={isAnswered ? 'checkmark-circle' : 'help-circle'}
          size={24}
          color={isAnswered ? best.graphic : caution.text}
        />
      </View>
      {children}
    </FlatCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.card, borderWidth: 1.5 },
  header: { flexDirection: 'row', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
});
