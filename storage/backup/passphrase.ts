import * as z from 'zod';

export const MIN_PASSPHRASE_LENGTH = 8;

/** Makes composed, decomposed and full-width spellings equal, and drops the spaces that keyboards append. */
export function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC').trim();
}

const passphraseSchema = z.string().overwrite(normalizePassphrase);

export const newPassphraseSchema = z
  .object({
    passphrase: passphraseSchema.refine((text) => [...text].length >= MIN_PASSPHRASE_LENGTH),
    confirmation: passphraseSchema,
  })
  .refine(({ passphrase, confirmation }) => passphrase === confirmation, { path: ['confirmation'] });

export const enteredPassphraseSchema = z.object({ passphrase: passphraseSchema.min(1) });
