import type { en } from '../en';

export const dates: typeof en.dates = {
  yesterday: '昨天',
  today: '今天',
  tomorrow: '明天',
  monthDay: 'M月d日',
  yearMonthDay: 'yyyy年M月d日',
  weekdayMonthDay: 'M月d日 EEE',
  weekdayYearMonthDay: 'yyyy年M月d日 EEE',
};
