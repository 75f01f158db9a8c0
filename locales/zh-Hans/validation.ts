import type { en } from '../en';

export const validation: typeof en.validation = {
  required: '请填写此项',
  notANumber: '请输入数字，例如 93.5',
  notAnInteger: '请输入整数',
  outOfRange: '请输入 {{min}} 至 {{max}} 之间的数值',
  systolicNotAboveDiastolic: '收缩压必须高于舒张压',
  lipidValueRequired: '请至少填写一项数值',
  futureTime: '时间不能晚于现在',
  pastTime: '这个时间已过，请选择更晚的时间或日期',
  dayRequired: '请至少选择一天',
  tooLong: '最多 {{max}} 个字',
};
