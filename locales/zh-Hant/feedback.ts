import type { en } from '../en';

export const feedback: typeof en.feedback = {};
