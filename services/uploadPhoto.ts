import { fetch } from 'expo/fetch';
import createClient from 'openapi-fetch';
import * as z from 'zod';

import type { components, paths } from './api.generated';

const REQUEST_TIMEOUT_MS = 15_000;

const recognitionSchema: z.ZodType<components['schemas']['Recognition']> = z.object({
  lines: z.array(z.string()),
});

async function postPhoto(baseUrl: string, image: Blob, signal: AbortSignal): Promise<string[]> {
  const formData = new FormData();
  formData.append('image', image);
  const { data, response } = await createClient<paths>({ baseUrl, fetch }).POST('/ocr', {
    // The generated type of a binary part is `string`; the serializer supplies the real body.
    body: { image: '' },
    bodySerializer: () => formData,
    credentials: 'omit',
    signal,
  });
  if (response.status !== 200) throw new Error(`POST /ocr returned status ${response.status}`);
  return recognitionSchema.parse(data).lines;
}

/** Posts the JPEG `image` to the recognition server at `baseUrl`, and resolves to the lines of its reply. */
export function uploadPhoto(baseUrl: string, image: Blob): Promise<string[]> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      // Aborting is not enough: on Android, expo/fetch never settles the read of an interrupted body.
      reject(new Error(`POST /ocr timed out after ${REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, REQUEST_TIMEOUT_MS);
    postPhoto(baseUrl, image, controller.signal)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
