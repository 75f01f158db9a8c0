import type { en } from '../en';

export const csv: typeof en.csv = {};
