import { scryptAsync } from '@noble/hashes/scrypt.js';
import * as z from 'zod';

import type { RandomService } from '@/services/RandomService';

import { throwIfCancelled, yieldUnlessCancelled } from './cancellation';
import { normalizePassphrase } from './passphrase';

const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;
const TIME_SLICE_MS = 50;

/** The limits keep a forged header from demanding more than 64 MiB, or four times the usual duration. */
export const scryptCostSchema = z.object({
  log2N: z.int().min(14).max(16),
  r: z.literal(8),
  p: z.int().min(1).max(2),
});

export interface KeyParameters extends z.infer<typeof scryptCostSchema> {
  salt: Uint8Array;
}

export interface BackupKey {
  parameters: KeyParameters;
  bytes: Uint8Array;
}

interface DerivationOptions {
  signal?: AbortSignal;
  /** Receives each whole percentage once, ending with 100. */
  onProgress?: (percent: number) => void;
}

export function createKeyParameters(random: RandomService): KeyParameters {
  return { log2N: 15, r: 8, p: 1, salt: random.createBytes(SALT_BYTE_COUNT) };
}

/** Takes several seconds on a phone, during which the interface stays responsive. */
export async function deriveBackupKey(
  passphrase: string,
  parameters: KeyParameters,
  { signal, onProgress }: DerivationOptions = {},
): Promise<BackupKey> {
  const { log2N, r, p, salt } = parameters;
  let reportedPercent = 0;
  await yieldUnlessCancelled(signal);
  const bytes = await scryptAsync(normalizePassphrase(passphrase), salt, {
    N: 2 ** log2N,
    r,
    p,
    dkLen: KEY_BYTE_COUNT,
    asyncTick: TIME_SLICE_MS,
    onProgress(ratio) {
      // scryptAsync takes no signal; it wipes its memory and rejects when this callback throws.
      throwIfCancelled(signal);
      const percent = Math.floor(ratio * 100);
      if (percent > reportedPercent) onProgress?.(percent);
      reportedPercent = percent;
    },
  });
  return { parameters, bytes };
}
