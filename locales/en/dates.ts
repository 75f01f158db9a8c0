export const dates = {
  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
  monthDay: 'd MMM',
  yearMonthDay: 'd MMM yyyy',
  weekdayMonthDay: 'EEE d MMMM',
  weekdayYearMonthDay: 'EEE d MMMM yyyy',
};
