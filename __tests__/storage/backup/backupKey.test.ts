import { scryptSync } from 'node:crypto';

import { createKeyParameters, deriveBackupKey } from '@/storage/backup/backupKey';
import { newPassphraseSchema } from '@/storage/backup/passphrase';

import { random } from '../../support/backups';

const parameters = { ...createKeyParameters(random), log2N: 8 };

it('uses N=2^15, r=8 and p=1 with a new salt each time', () => {
  const { salt, ...cost } = createKeyParameters(random);
  expect(cost).toEqual({ log2N: 15, r: 8, p: 1 });
  expect(salt).not.toEqual(parameters.salt);
});

it.each([
  ['decomposed accents', 'cafe\u0301 au lait', 'caf\u00e9 au lait'],
  ['full-width characters', 'ｆａｍｉｌｙ２０２７', 'family2027'],
  ['a trailing space', 'green tea cup ', 'green tea cup'],
])('derives the key of the plain spelling from %s', async (_name, typedText, plainText) => {
  const { bytes } = await deriveBackupKey(typedText, parameters);
  expect([...bytes]).toEqual([...scryptSync(plainText, parameters.salt, 32, { N: 256 })]);
});

it('reports each percentage once, in order', async () => {
  const percents: number[] = [];
  await deriveBackupKey('green tea cup', parameters, { onProgress: (percent) => percents.push(percent) });
  expect(percents).toEqual(Array.from({ length: 100 }, (_, index) => index + 1));
});

it('stops at once when it is cancelled', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const derivation = deriveBackupKey('green tea cup', parameters, { signal: controller.signal, onProgress });
  await expect(derivation).rejects.toMatchObject({ failure: 'cancelled' });
  expect(onProgress).toHaveBeenCalledTimes(1);
});

it.each([
  ['12345678', true],
  ['我们一家人都平安', true],
  ['1234567', false],
  ['        ', false],
  ['😀😀😀😀', false],
])('decides that %j is long enough: %s', (passphrase, expected) => {
  expect(newPassphraseSchema.safeParse({ passphrase, confirmation: passphrase }).success).toBe(expected);
});
