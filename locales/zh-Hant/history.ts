import type { en } from '../en';

export const history: typeof en.history = {
  editHint: '{{metric}}。開啟紀錄以編輯。',
  all: '全部',
  emptyTitle: '還沒有紀錄',
  emptyMessage: '{{name}}的紀錄會依日期顯示在這裡。',
  filteredEmptyMessage: '{{name}}還沒有{{metric}}紀錄。選擇「全部」可查看其他紀錄。',
  quotedNote: '「{{note}}」',
  loadMoreFailed: '無法載入更早的紀錄。',
};
