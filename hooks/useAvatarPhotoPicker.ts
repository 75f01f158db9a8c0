import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/RuntimeProvider';
import type { ImageService } from '@/services/ImageService';

import { useToast } from './useToast';

const AVATAR_SIDE_PX = 256;

async function pickThumbnailBase64(images: ImageService): Promise<string | null> {
  const image = await images.pickImage();
  if (image === null) return null;
  try {
    return await images.createThumbnailBase64(image, AVATAR_SIDE_PX);
  } finally {
    images.deleteImage(image.uri);
  }
}

/** Returns a function that opens the gallery and passes the chosen photo, reduced, to `onPick`. */
export function useAvatarPhotoPicker(onPick: (photoBase64: string) => void): () => Promise<void> {
  const { t } = useTranslation();
  const { images } = useServices();
  const showToast = useToast();
  return async () => {
    try {
      const photoBase64 = await pickThumbnailBase64(images);
      if (photoBase64 !== null) onPick(photoBase64);
    } catch {
      showToast(t('members.photoFailed'));
    }
  };
}
