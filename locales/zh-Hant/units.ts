import type { en } from '../en';

export const units: typeof en.units = {
  mmHg: 'mmHg',
  bpm: '次/分',
  kg: 'kg',
  cm: 'cm',
};
