import type { en } from '../en';

export const history: typeof en.history = {
  editHint: '{{metric}}。打开记录进行编辑。',
  all: '全部',
  emptyTitle: '还没有记录',
  emptyMessage: '{{name}}的记录会按日期显示在这里。',
  filteredEmptyMessage: '{{name}}还没有{{metric}}记录。选择“全部”可查看其他记录。',
  quotedNote: '“{{note}}”',
  loadMoreFailed: '未能加载更早的记录。',
};
