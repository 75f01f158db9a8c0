import type { en } from '../en';

export const home: typeof en.home = {
  streak: '连续 {{dayCount}} 天',
  readingsToday_one: '今日 {{count}} 条记录',
  readingsToday_other: '今日 {{count}} 条记录',
  checkInSummary: '最近 7 天中有 {{dayCount}} 天有记录',
  noAdultRange: '未满 {{age}} 岁不适用成人范围',
  recentReadings: '最近记录',
  openProfile: '打开个人资料',
  openTrends: '打开趋势',
  add: {
    bp: '添加血压',
    glucose: '添加血糖',
    lipid: '添加血脂',
    body: '添加体重',
  },
  empty: {
    bp: '输入第一条记录，或拍下血压计屏幕。',
    glucose: '添加血糖仪读数',
    lipid: '添加化验单上的数值',
    body: '添加身高和体重',
  },
  lipidAbove: '{{name}} 偏高',
  lipidBelow: '{{name}} 偏低',
};
