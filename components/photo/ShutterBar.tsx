import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { MAX_CONTROL_FONT_SCALE, MAX_FORM_WIDTH, RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

const SHUTTER_SIZE = 78;
const DISABLED_OPACITY = 0.4;

interface SideButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function SideButton({ icon, label, onPress }: SideButtonProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.sideButton}>
      <AppIcon name={icon} size={28} color={palette.text} />
      <AppText variant="caption" isCentered maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface ShutterBarProps {
  isVertical: boolean;
  /** The camera can take a photo. */
  isReady: boolean;
  onTakePhoto: () => void;
  onOpenGallery: () => void;
  onTypeInstead: () => void;
}

export function ShutterBar({
  isVertical,
  isReady,
  onTakePhoto,
  onOpenGallery,
  onTypeInstead,
}: ShutterBarProps): ReactNode {
  const { t } = useTranslation();
  const color = useAppTheme().palette.text;
  return (
    <View style={[styles.bar, isVertical ? styles.column : styles.row]}>
      <SideButton icon="images-outline" label={t('photo.gallery')} onPress={onOpenGallery} />
      <Touchable
        aria-label={t('photo.takePhoto')}
        disabled={!isReady}
        onPress={onTakePhoto}
        style={[styles.shutter, { borderColor: color }, !isReady && { opacity: DISABLED_OPACITY }]}
      >
        <View style={[styles.shutterDisc, { backgroundColor: color }]} />
      </Touchable>
      <SideButton icon="keypad-outline" label={t('photo.typeInstead')} onPress={onTypeInstead} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', justifyContent: 'space-evenly' },
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  column: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  sideButton: { width: 88, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 4,
    borderWidth: 4,
    borderRadius: RADII.pill,
  },
  shutterDisc: { flex: 1, borderRadius: RADII.pill },
});
