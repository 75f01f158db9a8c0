import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/RuntimeProvider';
import type { LocalImage } from '@/services/ImageService';
import { type PhotoOutcome, recognizePhoto } from '@/services/recognizePhoto';

import { useToast } from './useToast';

/** Resolves to a new file in the cache, or to `null` when the user cancels. */
export type PhotoSource = () => Promise<LocalImage | null>;

export interface PhotoRecognition {
  /** The photo that is being recognized. */
  pendingPhoto: LocalImage | null;
  /** Does nothing while an earlier photo is being taken or recognized. */
  recognizeFrom: (source: PhotoSource) => void;
  cancel: () => void;
}

/** Deletes every photo that it obtains. After `cancel` or unmounting, `onOutcome` is not called. */
export function usePhotoRecognition(onOutcome: (outcome: PhotoOutcome) => void): PhotoRecognition {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const [pendingPhoto, setPendingPhoto] = useState<LocalImage | null>(null);
  const attemptRef = useRef<AbortController | null>(null);

  useEffect(() => () => attemptRef.current?.abort(), []);

  function endAttempt(): void {
    attemptRef.current?.abort();
    attemptRef.current = null;
    setPendingPhoto(null);
  }

  async function runAttempt(source: PhotoSource, signal: AbortSignal): Promise<void> {
    let photo: LocalImage | null = null;
    try {
      photo = await source();
      if (photo === null || signal.aborted) return;
      setPendingPhoto(photo);
      const outcome = await recognizePhoto(services, photo, signal);
      if (!signal.aborted) onOutcome(outcome);
    } catch {
      if (!signal.aborted) showToast(t('photo.captureFailed'));
    } finally {
      if (!signal.aborted) endAttempt();
      if (photo !== null) services.images.deleteImage(photo.uri);
    }
  }

  function recognizeFrom(source: PhotoSource): void {
    if (attemptRef.current !== null) return;
    attemptRef.current = new AbortController();
    void runAttempt(source, attemptRef.current.signal);
  }

  return { pendingPhoto, recognizeFrom, cancel: endAttempt };
}
