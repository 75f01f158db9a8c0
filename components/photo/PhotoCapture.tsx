import { usePreventRemove } from 'expo-router/react-navigation';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { ThemeProvider } from 'react-native-paper';

import { closeScreen } from '@/components/navigation/closeScreen';
import { buildTheme } from '@/constants/theme';
import { usePhotoRecognition } from '@/hooks/usePhotoRecognition';
import { useSetting, useUpdateSettings } from '@/hooks/useSettings';
import type { PhotoOutcome } from '@/services/recognizePhoto';

import { CameraStep } from './CameraStep';
import { PhotoNotice } from './PhotoNotice';
import { ProcessingStep } from './ProcessingStep';

interface PhotoCaptureProps {
  /** The form has not been shown yet, so the close button leaves the whole screen. */
  isFirstStep: boolean;
  onOutcome: (outcome: PhotoOutcome) => void;
  onShowForm: () => void;
}

/** The photo flow, dark in either theme. It replaces the form, to which Android back returns. */
export function PhotoCapture({ isFirstStep, onOutcome, onShowForm }: PhotoCaptureProps): ReactNode {
  const accent = useSetting('accent');
  const theme = useMemo(() => buildTheme('dark', accent), [accent]);
  const isNoticeSeen = useSetting('photoNoticeSeen');
  const updateSettings = useUpdateSettings();
  const { pendingPhoto, recognizeFrom, cancel } = usePhotoRecognition(onOutcome);
  const [isLeaving, setIsLeaving] = useState(false);

  usePreventRemove(!isLeaving, onShowForm);
  useEffect(() => {
    if (isLeaving) closeScreen();
  }, [isLeaving]);

  const close = isFirstStep ? () => setIsLeaving(true) : onShowForm;

  function renderStep(): ReactNode {
    if (!isNoticeSeen) {
      const accept = (): void => updateSettings({ photoNoticeSeen: true });
      return <PhotoNotice onAccept={accept} onTypeInstead={onShowForm} onClose={close} />;
    }
    if (pendingPhoto) return <ProcessingStep photoUri={pendingPhoto.uri} onCancel={cancel} onClose={close} />;
    return <CameraStep onPhoto={recognizeFrom} onTypeInstead={onShowForm} onClose={close} />;
  }

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style="light" />
      {renderStep()}
    </ThemeProvider>
  );
}
