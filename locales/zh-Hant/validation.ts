import type { en } from '../en';

export const validation: typeof en.validation = {
  required: '請填寫此欄',
  notANumber: '請輸入數字，例如 93.5',
  notAnInteger: '請輸入整數',
  outOfRange: '請輸入 {{min}} 至 {{max}} 之間的數值',
  systolicNotAboveDiastolic: '收縮壓必須高於舒張壓',
  lipidValueRequired: '請至少填寫一項數值',
  futureTime: '時間不能晚於現在',
  pastTime: '這個時間已過，請選擇更晚的時間或日期',
  dayRequired: '請至少選擇一天',
  tooLong: '最多 {{max}} 個字',
};
