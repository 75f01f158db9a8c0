import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useVoiceOverAnnouncement } from '@/hooks/useVoiceOverAnnouncement';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

/** Renders nothing without a `message`. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const color = useAppTheme().palette.status.danger.text;
  useVoiceOverAnnouncement(message);
  if (message === undefined) return null;
  return (
    <View style={styles.row}>
      <AppIcon name="alert-circle" size={18} color={color} />
      <AppText
        role="alert"
        accessibilityLiveRegion="polite"
        variant="callout"
        color={color}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: SPACING.xs },
  message: { flex: 1 },
});
