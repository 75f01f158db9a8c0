import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppDialog } from '@/components/ui/AppDialog';
import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

const BAR_HEIGHT = 8;

interface TaskDialogProps {
  title: string;
  /** The progress of key derivation, or `null` for the step that follows it, whose duration is unknown. */
  keyPercent: number | null;
  /** Names the step that follows key derivation. */
  stepLabel: string;
  /** Leave it out for a task that cannot be cancelled. */
  onCancel?: () => void;
}

/** Covers the screen during a task. Only its button cancels, so that a stray tap loses no progress. */
export function TaskDialog({ title, keyPercent, stepLabel, onCancel }: TaskDialogProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const label = keyPercent === null ? stepLabel : t('backup.progress.derivingKey');
  return (
    <AppDialog
      title={title}
      message={t('backup.progress.keepOpen')}
      actions={onCancel ? [{ label: t('common.cancel'), onPress: onCancel }] : []}
      onDismiss={() => undefined}
    >
      <View style={styles.labelRow}>
        <AppText aria-live="polite" variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        {keyPercent !== null && (
          <AppText variant="bodyStrong" color={palette.primary} style={styles.percent}>
            {t('backup.progress.percent', { percent: keyPercent })}
          </AppText>
        )}
      </View>
      <View style={styles.track}>
        <ProgressBar
          aria-label={label}
          indeterminate={keyPercent === null}
          progress={(keyPercent ?? 0) / 100}
          style={styles.track}
        />
      </View>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm, marginTop: SPACING.xs },
  label: { flex: 1 },
  percent: { fontVariant: ['tabular-nums'] },
  track: { height: BAR_HEIGHT, borderRadius: RADII.pill },
});
