import type { ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppButton } from '@/components/ui/AppButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { buildTheme } from '@/constants/theme';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/context/RuntimeProvider';

/** Replaces the root layout after a rendering error, so it uses none of that layout's providers. */
export function CrashScreen({ error }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { crashReports, restart } = useServices();
  const theme = buildTheme(useColorScheme() === 'dark' ? 'dark' : 'light', 'green');

  useEffect(() => crashReports.reportError(error), [crashReports, error]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style="auto" />
      <SafeAreaView style={[styles.screen, { backgroundColor: theme.palette.background }]}>
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            isProblem
            icon="bandage-outline"
            title={t('backup.crash.title')}
            message={t('backup.crash.message')}
          >
            <AppButton
              icon="refresh"
              label={t('backup.crash.restart')}
              onPress={() => void restart.restartApp()}
            />
          </EmptyState>
        </ScrollView>
      </SafeAreaView>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.md },
});
