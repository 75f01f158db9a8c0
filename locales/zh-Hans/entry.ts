import type { en } from '../en';

export const entry: typeof en.entry = {};
