import { BackupError } from './BackupError';

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new BackupError('cancelled');
}

/** Lets the interface render and handle input between two blocks of synchronous work. */
export async function yieldToEventLoop(signal: AbortSignal | undefined): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  throwIfCancelled(signal);
}
