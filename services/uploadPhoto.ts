import { fetch } from 'expo/fetch';
import createClient from 'openapi-fetch';
import * as z from 'zod';

import type { components, paths } from './api.generated';

const REQUEST_TIMEOUT_MS = 15_000;

const recognitionSchema: z.ZodType<components['schemas']['Recognition']> = z.object({
  lines: z.array(z.string()),
});

/** Posts the JPEG `image` to the recognition server at `baseUrl`, and resolves to the lines of its reply. */
export async function uploadPhoto(baseUrl: string, image: Blob): Promise<string[]> {
  const formData = new FormData();
  formData.append('image', image);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const { data, response } = await createClient<paths>({ baseUrl, fetch }).POST('/ocr', {
      // The generated type of a binary part is `string`; the serializer supplies the real body.
      body: { image: '' },
      bodySerializer: () => formData,
      credentials: 'omit',
      signal: controller.signal,
    });
    if (response.status !== 200) throw new Error(`POST /ocr returned status ${response.status}`);
    return recognitionSchema.parse(data).lines;
  } finally {
    clearTimeout(timer);
  }
}
