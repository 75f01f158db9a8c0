import type { en } from '../en';

export const reports: typeof en.reports = {};
