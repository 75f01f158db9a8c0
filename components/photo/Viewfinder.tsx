import { CameraView } from 'expo-camera';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { withOpacity } from '@/constants/palette';
import { MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { PhotoSource } from '@/hooks/usePhotoRecognition';

import { CaptureLayout } from './CaptureLayout';
import { ShutterBar } from './ShutterBar';

const FRAME_BORDER_WIDTH = 3;
/** Keeps the texts on the mask readable even over a white scene. */
const MASK_OPACITY = 0.75;

interface ViewfinderProps {
  onPhoto: (source: PhotoSource) => void;
  onOpenGallery: () => void;
  onTypeInstead: () => void;
  onError: () => void;
  onClose: () => void;
}

export function Viewfinder({
  onPhoto,
  onOpenGallery,
  onTypeInstead,
  onError,
  onClose,
}: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { width, height } = useWindowDimensions();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isLandscape = width > height;

  // The mask is the wide border of a box around the frame, which leaves a rounded opening.
  const maskWidth = Math.max(width, height);
  const mask = {
    inset: -maskWidth,
    borderWidth: maskWidth,
    borderRadius: maskWidth + RADII.sheet,
    borderColor: withOpacity(palette.background, MASK_OPACITY),
  };

  return (
    <CaptureLayout
      onClose={onClose}
      backdrop={
        <CameraView
          ref={cameraRef}
          enableTorch={isTorchOn}
          onCameraReady={() => setIsReady(true)}
          onMountError={onError}
          style={StyleSheet.absoluteFill}
        />
      }
      control={
        <Touchable
          role="switch"
          aria-label={t('photo.torch')}
          aria-checked={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={styles.torch}
        >
          <AppIcon
            name={isTorchOn ? 'flash' : 'flash-outline'}
            size={24}
            color={isTorchOn ? palette.status.caution.graphic : palette.text}
          />
        </Touchable>
      }
    >
      <View style={[styles.body, isLandscape && styles.row]}>
        <View style={styles.guide}>
          <View style={styles.hints}>
            <AppText variant="bodyStrong" isCentered maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {t('photo.frameHint')}
            </AppText>
            <AppText variant="callout" isCentered maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
              {t('photo.glareHint')}
            </AppText>
          </View>
          <View style={styles.opening}>
            <View style={[styles.mask, mask]} />
            <View style={[styles.frame, { borderColor: palette.text }]} />
          </View>
        </View>
        <ShutterBar
          isVertical={isLandscape}
          isReady={isReady}
          onTakePhoto={() => onPhoto(async () => (await cameraRef.current?.takePictureAsync()) ?? null)}
          onOpenGallery={onOpenGallery}
          onTypeInstead={onTypeInstead}
        />
      </View>
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  torch: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  body: { flex: 1 },
  row: { flexDirection: 'row' },
  guide: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.md,
  },
  hints: { paddingHorizontal: SPACING.md, zIndex: 1 },
  opening: { flex: 1, width: '78%', maxWidth: 420, maxHeight: 380 },
  // Without the clipping, iOS would rasterize the wide border into a bitmap.
  mask: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  frame: { flex: 1, borderWidth: FRAME_BORDER_WIDTH, borderRadius: RADII.sheet },
});
