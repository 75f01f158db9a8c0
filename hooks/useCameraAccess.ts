import { type PermissionResponse, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';

import { useOnForeground } from './useOnForeground';

/** `denied` can be asked again; `blocked` changes only in the system's settings. */
export type CameraAccess = 'checking' | 'asking' | 'granted' | 'denied' | 'blocked';

function toCameraAccess(permission: PermissionResponse | null): CameraAccess {
  if (permission === null) return 'checking';
  if (permission.granted) return 'granted';
  if (!permission.canAskAgain) return 'blocked';
  return permission.status === 'denied' ? 'denied' : 'asking';
}

/** Asks for the camera if the user has not yet decided, and checks again on return to the foreground. */
export function useCameraAccess(): { access: CameraAccess; requestAccess: () => void } {
  const [permission, requestPermission, checkPermission] = useCameraPermissions();
  const access = toCameraAccess(permission);

  useEffect(() => {
    if (access === 'asking') void requestPermission();
  }, [access, requestPermission]);
  useOnForeground(() => void checkPermission());

  return { access, requestAccess: () => void requestPermission() };
}
