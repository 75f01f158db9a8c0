import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIconButton } from '@/components/ui/AppIconButton';
import { AppText } from '@/components/ui/AppText';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';

interface CaptureLayoutProps {
  /** Fills the screen behind everything else. */
  backdrop?: ReactNode;
  /** The one control to the right of the title. */
  control?: ReactNode;
  onClose: () => void;
}

/** The full screen and header that every step of the photo flow shares. */
export function CaptureLayout({
  backdrop,
  control,
  onClose,
  children,
}: PropsWithChildren<CaptureLayoutProps>): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <View style={[styles.screen, { backgroundColor: palette.background }]}>
      {backdrop}
      <View style={[styles.screen, safeArea]}>
        <View style={styles.header}>
          <AppIconButton icon="close" label={t('common.close')} onPress={onClose} />
          <AppText
            role="heading"
            variant="subheading"
            isCentered
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.title}
          >
            {t('readings.fromPhoto')}
          </AppText>
          <View style={styles.control}>{control}</View>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  // Above the viewfinder's mask, which spreads over the whole screen.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingTop: SPACING.sm,
    zIndex: 1,
  },
  title: { flex: 1 },
  control: { width: MIN_TOUCH_SIZE },
});
