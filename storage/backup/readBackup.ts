import { bytesToUtf8 } from '@noble/ciphers/utils.js';

import type { Reading } from '@/domain/reading';
import type { PickedFile } from '@/services/FileService';

import { BackupError } from './BackupError';
import type { BackupKey } from './backupKey';
import { yieldUnlessCancelled } from './cancellation';
import { checkBackupSize, type Container, decryptSegment, parseContainer } from './container';
import { type BackupDocument, checkIntegrity, DOCUMENT_END, parseHead, parseReadings } from './document';

/** Refuses a file that is too large before reading it, and releases `file` on every path. */
export async function readContainer(file: PickedFile): Promise<Container> {
  try {
    checkBackupSize(file.byteCount);
    return parseContainer(await file.readBytes());
  } finally {
    file.release();
  }
}

async function parseSegments(
  container: Container,
  key: BackupKey,
  signal: AbortSignal | undefined,
): Promise<BackupDocument> {
  async function readSegment(segmentIndex: number): Promise<string> {
    await yieldUnlessCancelled(signal);
    return bytesToUtf8(decryptSegment(container, key, segmentIndex));
  }

  const head = parseHead(await readSegment(0));
  const lastIndex = container.encryptedSegments.length - 1;
  const readings: Reading[] = [];
  for (let index = 1; index < lastIndex; index++) readings.push(...parseReadings(await readSegment(index)));
  if ((await readSegment(lastIndex)) !== DOCUMENT_END) throw new BackupError('damaged');
  return { ...head, readings };
}

/** Decrypts and validates the whole backup. It writes nothing. */
export async function decryptBackup(
  container: Container,
  key: BackupKey,
  signal?: AbortSignal,
): Promise<BackupDocument> {
  try {
    const document = await parseSegments(container, key, signal);
    checkIntegrity(document);
    return document;
  } catch (cause) {
    throw cause instanceof BackupError ? cause : new BackupError('damaged', { cause });
  }
}
