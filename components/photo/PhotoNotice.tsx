import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

import { CaptureMessage } from './CaptureMessage';

const FACTS = [
  { key: 'upload', icon: 'cloud-upload', hue: 'blue' },
  { key: 'privacy', icon: 'lock-closed', hue: 'green' },
  { key: 'review', icon: 'checkmark-circle', hue: 'teal' },
] as const;

interface PhotoNoticeProps {
  onAccept: () => void;
  onTypeInstead: () => void;
  onClose: () => void;
}

/** Says, before the first photo, that photos leave the phone. */
export function PhotoNotice({ onAccept, onTypeInstead, onClose }: PhotoNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  return (
    <CaptureMessage
      icon="camera"
      color={palette.primary}
      title={t('photo.notice.title')}
      onClose={onClose}
      actions={
        <>
          <AppButton label={t('photo.notice.accept')} onPress={onAccept} />
          <AppButton variant="text" label={t('photo.typeInstead')} onPress={onTypeInstead} />
        </>
      }
    >
      {FACTS.map(({ key, icon, hue }) => (
        <View key={key} style={styles.fact}>
          <IconTile icon={icon} color={palette.hue[hue].graphic} />
          <AppText style={styles.text}>{t(`photo.notice.${key}`)}</AppText>
        </View>
      ))}
    </CaptureMessage>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignSelf: 'stretch', alignItems: 'center', gap: SPACING.card },
  text: { flex: 1 },
});
