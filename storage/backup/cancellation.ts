import { yieldToEventLoop } from '@/domain/yieldToEventLoop';

import { BackupError } from './BackupError';

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new BackupError('cancelled');
}

export async function yieldUnlessCancelled(signal: AbortSignal | undefined): Promise<void> {
  await yieldToEventLoop();
  throwIfCancelled(signal);
}
