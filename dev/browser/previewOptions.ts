import * as z from 'zod';

import { DEMO_VARIANTS } from '../demo/demoFamily';

const SESSION_KEY = 'preview-options';

const previewOptionsSchema = z.object({
  /** Fills an empty log with a demo family. */
  demo: z.enum(DEMO_VARIANTS).optional(),
  /** Replaces the recognition server with fixed answers. */
  recognition: z.enum(['fake', 'empty', 'offline']).optional(),
  /** The recognition server's address. */
  api: z.url().optional(),
  /** Shows the banners of the Reminders tab. `restricted` is an Android phone without exact alarms. */
  notifications: z.enum(['unasked', 'denied', 'restricted', 'failing']).optional(),
  /** Emulates the phone's text size setting. */
  fontScale: z.coerce.number().min(1).max(3).optional(),
  /** Shows the loading, error and recovery states. */
  fault: z.enum(['slow-reads', 'failing-reads', 'failing-writes', 'missing-key', 'crash']).optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/** Reads the options from the page's query. They last for the browser tab, because navigation drops them. */
export function readPreviewOptions(): PreviewOptions {
  const options = previewOptionsSchema.parse({
    ...JSON.parse(sessionStorage.getItem(SESSION_KEY) ?? '{}'),
    ...Object.fromEntries(new URLSearchParams(location.search)),
  });
  sessionStorage.setItem(SESSION_KEY, JSON.stringify(options));
  return options;
}
