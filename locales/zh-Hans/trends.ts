import type { en } from '../en';

export const trends: typeof en.trends = {};
