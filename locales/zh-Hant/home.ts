import type { en } from '../en';

export const home: typeof en.home = {
  streak: '連續 {{dayCount}} 天',
  readingsToday_one: '今日 {{count}} 筆紀錄',
  readingsToday_other: '今日 {{count}} 筆紀錄',
  checkInSummary: '最近 7 天中有 {{dayCount}} 天有紀錄',
  noAdultRange: '未滿 {{age}} 歲不適用成人範圍',
  recentReadings: '最近紀錄',
  openProfile: '開啟個人資料',
  openTrends: '開啟趨勢',
  add: {
    bp: '新增血壓',
    glucose: '新增血糖',
    lipid: '新增血脂',
    body: '新增體重',
  },
  empty: {
    bp: '輸入第一筆紀錄，或拍下血壓計螢幕。',
    glucose: '新增血糖機讀數',
    lipid: '新增檢驗報告上的數值',
    body: '新增身高和體重',
  },
  lipidAbove: '{{name}} 偏高',
  lipidBelow: '{{name}} 偏低',
};
