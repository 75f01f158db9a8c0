import * as z from 'zod';

import { withCode } from './validation';

export const FEEDBACK_CATEGORIES = ['problem', 'idea', 'recognition', 'other'] as const;
export const MAX_FEEDBACK_LENGTH = 2000;

export const feedbackSchema = z.object({
  category: z.enum(FEEDBACK_CATEGORIES),
  message: z.string().trim().min(1, withCode('required')).max(MAX_FEEDBACK_LENGTH, withCode('tooLong')),
});

export type Feedback = z.infer<typeof feedbackSchema>;

export interface FeedbackDraft extends Feedback {
  id: string;
  updatedAt: number;
}

/** Builds a `mailto:` link in which `subject` and `body` cannot add a header or a recipient. */
export function buildMailtoUrl(recipient: string, subject: string, body: string): string {
  // RFC 6068 requires CRLF line breaks.
  const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}
