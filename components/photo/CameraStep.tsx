import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { useServices } from '@/context/RuntimeProvider';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import type { PhotoSource } from '@/hooks/usePhotoRecognition';

import { CaptureLayout } from './CaptureLayout';
import { CaptureMessage } from './CaptureMessage';
import { Viewfinder } from './Viewfinder';

interface CameraStepProps {
  onPhoto: (source: PhotoSource) => void;
  onTypeInstead: () => void;
  onClose: () => void;
}

/** The viewfinder, or the reason why there is none. The gallery needs no permission and is always offered. */
export function CameraStep({ onPhoto, onTypeInstead, onClose }: CameraStepProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { images, links } = useServices();
  const { access, requestAccess } = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const openGallery = (): void => onPhoto(() => images.pickImage());

  if (access === 'checking') return <CaptureLayout onClose={onClose} />;
  if (access === 'granted' && !hasCameraFailed) {
    return (
      <Viewfinder
        onPhoto={onPhoto}
        onOpenGallery={openGallery}
        onTypeInstead={onTypeInstead}
        onError={() => setHasCameraFailed(true)}
        onClose={onClose}
      />
    );
  }

  const problem = access === 'granted' ? 'failed' : access;
  const mainActions = {
    asking: { label: t('photo.allowCamera'), onPress: requestAccess },
    denied: { label: t('photo.allowCamera'), onPress: requestAccess },
    blocked: { label: t('common.openSettings'), onPress: () => void links.openAppSettings() },
    failed: { label: t('common.retry'), onPress: () => setHasCameraFailed(false) },
  };
  return (
    <CaptureMessage
      icon="camera"
      color={problem === 'asking' ? palette.primary : palette.status.caution.graphic}
      title={t(`photo.cameraProblems.${problem}.title`)}
      onClose={onClose}
      actions={
        <>
          <AppButton {...mainActions[problem]} />
          <AppButton variant="outlined" label={t('photo.chooseFromGallery')} onPress={openGallery} />
          <AppButton variant="text" label={t('photo.typeInstead')} onPress={onTypeInstead} />
        </>
      }
    >
      <AppText isSecondary isCentered>
        {t(`photo.cameraProblems.${problem}.message`)}
      </AppText>
    </CaptureMessage>
  );
}
