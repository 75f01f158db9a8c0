import type { en } from '../en';

export const settings: typeof en.settings = {
  preferences: '偏好設定',
  yourData: '您的資料',
  about: '關於',
  units: '單位',
  unitsNote: '更改單位只會影響顯示方式，不會更動紀錄。糖化血色素一律以百分比顯示。',
  language: '語言',
  languages: {
    system: '跟隨系統',
    en: 'English',
    zhHans: '简体中文',
    zhHant: '繁體中文',
  },
  appearance: '外觀',
  theme: '主題',
  themes: {
    system: '跟隨系統',
    light: '淺色',
    dark: '深色',
  },
  accent: '主題色',
  accents: {
    green: '綠色',
    blue: '藍色',
    orange: '橘色',
    purple: '紫色',
    red: '紅色',
    teal: '青色',
  },
  appearanceNote: '等級顏色不會隨主題色改變。文字大小跟隨手機的設定。',
  backUp: '備份',
  neverBackedUp: '從未備份',
  daysAgo_one: '{{count}} 天前',
  daysAgo_other: '{{count}} 天前',
  restore: '還原',
  exportCsv: '匯出 CSV',
  importCsv: '從其他 App 匯入',
  feedback: '意見回饋',
  disclaimer: '免責聲明',
  privacy: '隱私權',
  version: '家脈 {{version}}',
  disclaimerPoints: {
    ranges: {
      title: '以醫師的目標為準',
      detail: '家脈不做診斷或治療。請勿依據這裡顯示的等級自行調整藥物或劑量。',
    },
    children: {
      title: '兒童有不同的標準',
      detail: '填寫出生日期後，未滿 13 歲不顯示血壓等級，未滿 18 歲不顯示 BMI 等級。',
    },
    photos: {
      title: '請核對拍照辨識的數值',
      detail: '照片可能辨識錯誤，儲存前請與儀器螢幕核對。',
    },
    emergency: {
      title: '緊急情況請立即求助',
      detail: '如果感到嚴重不適，無論數值如何，都請立即撥打急救電話。',
    },
  },
  privacyPoints: {
    records: {
      title: '紀錄只儲存在本機',
      detail: '姓名、頭像、讀數和備註都經過加密，金鑰存放在手機的鑰匙圈中。不需帳號，沒有廣告。',
    },
    photos: {
      title: '儀器照片辨識後即丟棄',
      detail: '照片會移除位置資訊後傳送到我們的伺服器。伺服器不保留照片，也不保留數值。',
    },
    reminders: {
      title: '提醒由系統保管',
      detail: '手機會儲存提醒的標題和成員姓名，這部分不經家脈加密，其中不含任何讀數。',
    },
    sharing: {
      title: '分享什麼由您決定',
      detail: '備份由您的密碼加密。報告和 CSV 檔沒有加密，請謹慎分享。',
    },
    crashes: {
      title: '當機報告不含健康資料',
      detail: 'App 發生錯誤時，可能會向 Sentry 傳送錯誤類型和程式碼位置，絕不包含姓名、讀數、備註或照片。',
    },
  },
};
