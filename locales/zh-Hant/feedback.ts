import type { en } from '../en';

export const feedback: typeof en.feedback = {
  category: '回饋類型',
  categories: {
    problem: '遇到問題',
    idea: '功能建議',
    recognition: '拍照辨識',
    other: '其他',
  },
  message: '回饋內容',
  privacyNote: '只會傳送您填寫的內容和 App 版本，不附帶任何紀錄。',
  send: '用郵件傳送',
  subject: '家脈 {{version}} 回饋：{{category}}',
  savedAsDraft: '無法開啟郵件 App，內容已儲存為草稿。',
  drafts: '草稿',
  draft: '回饋草稿',
  deleteDraft: '刪除草稿',
};
