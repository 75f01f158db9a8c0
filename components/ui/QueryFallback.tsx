import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppButton } from './AppButton';
import { EmptyState } from './EmptyState';

const PLACEHOLDER_HEIGHTS = [150, 110, 110];

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => unknown };
}

/** What a screen shows while `query` has no data: placeholder cards, or the error with a retry button. */
export function QueryFallback({ query }: QueryFallbackProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  if (query.isError) {
    return (
      <EmptyState
        isProblem
        icon="alert-circle-outline"
        title={t('common.loadFailedTitle')}
        message={t('common.loadFailedMessage')}
      >
        <AppButton label={t('common.retry')} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.placeholders}>
      {PLACEHOLDER_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.placeholder, { height, backgroundColor: palette.recessed }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholders: { gap: SPACING.card },
  placeholder: { borderRadius: RADII.lg, opacity: 0.6 },
});
