export const FEEDBACK_CATEGORIES = ['problem', 'idea', 'recognition', 'other'] as const;

export interface FeedbackDraft {
  id: string;
  category: (typeof FEEDBACK_CATEGORIES)[number];
  message: string;
  updatedAt: number;
}
