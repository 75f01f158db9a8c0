// The encrypted container of a backup. docs/backup-format.md specifies its layout.
import { gcm } from '@noble/ciphers/aes.js';
import { concatBytes, createView, equalBytes, utf8ToBytes } from '@noble/ciphers/utils.js';

import type { RandomService } from '@/services/RandomService';

import { BackupError } from './BackupError';
import { type BackupKey, type KeyParameters, scryptCostSchema } from './backupKey';
import { yieldUnlessCancelled } from './cancellation';

export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;

const MAGIC = utf8ToBytes('KINPULSE');
const OFFSETS = { version: 8, log2N: 9, r: 10, p: 11, salt: 12, noncePrefix: 28, segmentCount: 36 };
const HEADER_BYTE_COUNT = 40;
const NONCE_PREFIX_BYTE_COUNT = 8;
const LENGTH_BYTE_COUNT = 4;
const TAG_BYTE_COUNT = 16;

/** A file whose layout is valid. Nothing in it is authenticated until it is decrypted. */
export interface Container {
  header: Uint8Array;
  keyParameters: KeyParameters;
  encryptedSegments: Uint8Array[];
}

/** The one limit of writing and reading, so that the app never writes a file that it would refuse. */
export function checkBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_MEGABYTES * 1_000_000) throw new BackupError('tooLarge');
}

export function calculateContainerSize(segments: Uint8Array[]): number {
  return segments.reduce(
    (byteCount, segment) => byteCount + LENGTH_BYTE_COUNT + segment.length + TAG_BYTE_COUNT,
    HEADER_BYTE_COUNT,
  );
}

function encodeUint32(value: number): Uint8Array {
  const bytes = new Uint8Array(4);
  createView(bytes).setUint32(0, value);
  return bytes;
}

/** The nonce binds a segment to its index, and the associated data binds it to the whole header. */
function createCipher(key: BackupKey, header: Uint8Array, segmentIndex: number): ReturnType<typeof gcm> {
  const noncePrefix = header.subarray(OFFSETS.noncePrefix, OFFSETS.segmentCount);
  return gcm(key.bytes, concatBytes(noncePrefix, encodeUint32(segmentIndex)), header);
}

/** Encrypts each segment on its own, because one call for the whole file would block the interface. */
export async function encryptContainer(
  segments: Uint8Array[],
  key: BackupKey,
  random: RandomService,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const byteCount = calculateContainerSize(segments);
  checkBackupSize(byteCount);
  const { log2N, r, p, salt } = key.parameters;
  const header = concatBytes(
    MAGIC,
    Uint8Array.of(BACKUP_VERSION, log2N, r, p),
    salt,
    random.createBytes(NONCE_PREFIX_BYTE_COUNT),
    encodeUint32(segments.length),
  );

  const file = new Uint8Array(byteCount);
  file.set(header);
  let offset = header.length;
  for (const [index, segment] of segments.entries()) {
    await yieldUnlessCancelled(signal);
    const encryptedSegment = createCipher(key, header, index).encrypt(segment);
    file.set(encodeUint32(encryptedSegment.length), offset);
    file.set(encryptedSegment, offset + LENGTH_BYTE_COUNT);
    offset += LENGTH_BYTE_COUNT + encryptedSegment.length;
  }
  return file;
}

function splitSegments(file: Uint8Array): Uint8Array[] {
  const view = createView(file);
  const segmentCount = view.getUint32(OFFSETS.segmentCount);
  const segments: Uint8Array[] = [];
  let offset = HEADER_BYTE_COUNT;
  while (segments.length < segmentCount && offset + LENGTH_BYTE_COUNT <= file.length) {
    const byteCount = view.getUint32(offset);
    if (byteCount < TAG_BYTE_COUNT) throw new BackupError('damaged');
    offset += LENGTH_BYTE_COUNT;
    segments.push(file.subarray(offset, offset + byteCount));
    offset += byteCount;
  }
  if (segments.length !== segmentCount || offset !== file.length) throw new BackupError('damaged');
  return segments;
}

/** Refuses foreign, newer and truncated files, which takes no passphrase. */
export function parseContainer(file: Uint8Array): Container {
  if (!equalBytes(file.subarray(0, MAGIC.length), MAGIC)) throw new BackupError('notABackup');
  const version = file[OFFSETS.version] ?? 0;
  if (version > BACKUP_VERSION) throw new BackupError('newerVersion');

  const cost = scryptCostSchema.safeParse({
    log2N: file[OFFSETS.log2N],
    r: file[OFFSETS.r],
    p: file[OFFSETS.p],
  });
  if (version === 0 || file.length < HEADER_BYTE_COUNT || !cost.success) throw new BackupError('damaged');
  return {
    header: file.subarray(0, HEADER_BYTE_COUNT),
    keyParameters: { ...cost.data, salt: file.subarray(OFFSETS.salt, OFFSETS.noncePrefix) },
    encryptedSegments: splitSegments(file),
  };
}

export function decryptSegment(container: Container, key: BackupKey, segmentIndex: number): Uint8Array {
  const encryptedSegment = container.encryptedSegments[segmentIndex];
  if (encryptedSegment === undefined) throw new BackupError('damaged');
  try {
    return createCipher(key, container.header, segmentIndex).decrypt(encryptedSegment);
  } catch (cause) {
    throw new BackupError(segmentIndex === 0 ? 'wrongPassphrase' : 'damaged', { cause });
  }
}
