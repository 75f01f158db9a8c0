import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';

import { CaptureLayout } from './CaptureLayout';

interface ProcessingStepProps {
  photoUri: string;
  onCancel: () => void;
  onClose: () => void;
}

/** A spinner over the dimmed photo. */
export function ProcessingStep({ photoUri, onCancel, onClose }: ProcessingStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <CaptureLayout
      onClose={onClose}
      backdrop={
        <Image
          aria-hidden
          source={{ uri: photoUri }}
          resizeMethod="resize"
          blurRadius={8}
          style={styles.photo}
        />
      }
    >
      <View collapsable={false} aria-live="polite" style={styles.progress}>
        <ActivityIndicator size="large" aria-label={t('common.loading')} style={styles.spinner} />
        <AppText variant="subheading" isCentered>
          {t('photo.processing')}
        </AppText>
        <AppText variant="callout" isCentered>
          {t('photo.processingHint')}
        </AppText>
      </View>
      <AppButton variant="outlined" label={t('common.cancel')} onPress={onCancel} style={styles.cancel} />
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', width: '100%', height: '100%', opacity: 0.2 },
  progress: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.md },
  spinner: { marginBottom: SPACING.md },
  cancel: { alignSelf: 'center', minWidth: 200, marginBottom: SPACING.xl },
});
