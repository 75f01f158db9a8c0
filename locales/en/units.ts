export const units = {
  mmHg: 'mmHg',
  bpm: 'bpm',
  kg: 'kg',
  cm: 'cm',
};
