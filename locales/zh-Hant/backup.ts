import type { en } from '../en';

export const backup: typeof en.backup = {};
