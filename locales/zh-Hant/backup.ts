import type { en } from '../en';

export const backup: typeof en.backup = {
  title: '備份',
  lastBackup: '上次備份',
  noBackup: '尚未備份',
  introduction: '備份是一個加密檔案，包含所有成員的紀錄、照片、提醒和您的設定。換手機後可以用它還原。',
  passphrase: '備份密碼',
  passphraseHint: '至少 {{min}} 個字元',
  passphraseTooShort: '請輸入至少 {{min}} 個字元',
  confirmation: '再次輸入密碼',
  confirmationMismatch: '兩次輸入的密碼不一致',
  showPassphrase: '顯示輸入的內容',
  warningTitle: '請把密碼記下來',
  warningMessage: '密碼無法找回。沒有密碼，任何人都無法開啟這個備份，我們也不例外。',
  create: '建立備份',
  createFailedTitle: '無法建立備份',
  createFailedMessage: '您的紀錄沒有被更動。請確認手機還有可用空間，然後再試一次。',
  logTooLarge: '您的紀錄超過了備份的 {{max}} MB 上限。可以在設定中匯出 CSV 來留存副本。',
  readyTitle: '備份檔案已建立',
  readyMessage: '請確認已在這支手機以外儲存一份，例如雲端硬碟或電子郵件。',
  shareAgain: '儲存或傳送檔案',
  shareFailed: '檔案未能送出，目前還沒有儲存任何副本。請確認手機還有可用空間，然後再試一次。',
  kilobytes: '{{size}} KB',
  megabytes: '{{size}} MB',
  counts: {
    members: '成員',
    readings: '紀錄',
    reminders: '提醒',
    doses: '用藥打卡',
  },
  progress: {
    creating: '正在建立備份',
    opening: '正在開啟備份',
    restoring: '正在還原紀錄',
    derivingKey: '正在產生金鑰',
    encrypting: '正在加密紀錄',
    decrypting: '正在檢查紀錄',
    writing: '正在儲存到這支手機',
    keepOpen: '請不要離開家脈。',
  },
  restore: {
    title: '還原備份',
    chooseTitle: '找回您的紀錄',
    chooseMessage: '請選擇家脈的備份檔案。還原之前，您可以先查看其中的內容。',
    chooseFile: '選擇備份檔案',
    chooseAnother: '選擇其他檔案',
    passphrasePrompt: '請輸入建立這個備份時設定的密碼。',
    wrongPassphrase: '密碼不正確，或檔案已損毀。沒有更動任何內容。',
    open: '開啟備份',
    madeAt: '備份時間',
    membersLabel: '備份中的成員',
    modeLabel: '這支手機上已有紀錄',
    modes: {
      merge: {
        label: '合併',
        description: '保留這支手機的紀錄和設定，補上缺少的內容。同一筆紀錄以較新的為準。',
        action: '合併到這支手機',
      },
      replace: {
        label: '取代',
        description: '刪除這支手機的紀錄，改用備份中的紀錄和設定。',
        action: '全部取代',
      },
    },
    action: '還原這個備份',
    outcomes: {
      restored: {
        title: '紀錄已還原',
        message: '以下內容和您的設定已還原到這支手機。',
      },
      merged: {
        title: '備份已合併',
        message: '已新增或更新以下內容。',
      },
      unchanged: {
        title: '沒有需要新增的內容',
        message: '這支手機已有這個備份中的全部內容。',
      },
    },
    confirmations: {
      replace: {
        title: '要取代這支手機上的全部紀錄嗎？',
        message: '不在備份中的成員、紀錄和提醒都會被刪除，且無法復原。',
        action: '刪除並取代',
      },
      recover: {
        title: '要從這個備份重新開始嗎？',
        message: '無法開啟的紀錄會另行保留。這個備份之後新增的內容不會顯示。',
        action: '還原',
      },
    },
    problems: {
      tooManyMembers: {
        title: '成員太多，無法合併',
        message: '家脈最多支援 {{max}} 位成員，因此沒有更動任何內容。請先刪除成員，或選擇「取代」。',
      },
      writeFailed: {
        title: '無法還原備份',
        message: '紀錄沒有遺失。請確認手機還有可用空間，然後再試一次。',
      },
      notABackup: {
        title: '這不是家脈的備份',
        message: '請尋找名稱以 .kinpulse 結尾的檔案。沒有更動任何內容。',
      },
      newerVersion: {
        title: '需要更新家脈',
        message: '這個備份來自較新的版本。請更新 App 後再試一次。沒有更動任何內容。',
      },
      tooLarge: {
        title: '檔案太大',
        message: '家脈的備份不會超過 {{max}} MB。沒有更動任何內容。',
      },
      damaged: {
        title: '備份已損毀',
        message: '檔案可能沒有複製完整。請重新下載，或選擇其他備份。沒有更動任何內容。',
      },
      unreadable: {
        title: '無法讀取檔案',
        message: '如果檔案在雲端硬碟中，請先下載到這支手機。沒有更動任何內容。',
      },
    },
  },
  crash: {
    title: '發生了一些問題',
    message: '已儲存的紀錄不受影響。請重新啟動家脈以繼續使用。',
    restart: '重新啟動家脈',
  },
};
