import type { en } from '../en';

export const onboarding: typeof en.onboarding = {
  tagline: '全家人的血壓血糖紀錄本',
  family: {
    title: '全家一本紀錄',
    detail: '血壓、血糖、血脂和 BMI',
  },
  photo: {
    title: '拍下儀器螢幕',
    detail: '數值自動填好',
  },
  privacy: {
    title: '隱私有保障',
    detail: '本機加密，不需帳號，沒有廣告',
  },
  start: '我已了解，開始使用',
  restore: '從備份還原',
  firstMember: '先為誰記錄？',
  recovery: {
    title: '暫時無法開啟您的紀錄',
    keyMissing: '找不到解鎖紀錄的金鑰，換手機後可能會發生這種情況。紀錄沒有被刪除。',
    unreadable: '無法用本機金鑰讀取紀錄檔。紀錄沒有被刪除。',
    migrationFailed: '紀錄無法更新至目前版本，內容維持不變。請釋出一些儲存空間後再試一次。',
    newerVersion: '這些紀錄由較新版本的家脈儲存。請更新 App 後再試一次。',
    unknown: '請解鎖手機後再試一次。紀錄沒有被刪除。',
    stillFailing: '仍然無法開啟',
  },
};
