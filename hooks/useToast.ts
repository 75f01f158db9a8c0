import { useCallback } from 'react';

import { useRuntime } from '@/context/RuntimeProvider';

/** Returns a function that shows `message` briefly at the bottom of the screen. */
export function useToast(): (message: string) => void {
  const { toastStore } = useRuntime();
  return useCallback((message) => toastStore.setState({ toast: { message } }), [toastStore]);
}
