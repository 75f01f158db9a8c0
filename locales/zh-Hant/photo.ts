import type { en } from '../en';

export const photo: typeof en.photo = {
  filled: '已從照片辨識，請核對。',
  retake: '重新拍照',
  takePhoto: '拍照',
  torch: '補光燈',
  gallery: '相簿',
  chooseFromGallery: '從相簿選擇',
  typeInstead: '手動輸入',
  frameHint: '請對準血壓計或血糖機的螢幕',
  glareHint: '如有反光，請稍微傾斜',
  processing: '正在辨識…',
  processingHint: '只需幾秒鐘',
  captureFailed: '無法取得照片，請再試一次。',
  notice: {
    title: '照片將上傳以供辨識',
    upload: '照片會傳送到家脈伺服器，用來辨識螢幕上的數字。',
    privacy: '照片不會被儲存，也不附帶姓名或位置。',
    review: '數字經您核對後才會儲存。',
    accept: '繼續',
  },
  allowCamera: '允許使用相機',
  cameraProblems: {
    asking: {
      title: '家脈需要使用相機',
      message: '相機僅用於拍攝血壓計或血糖機。',
    },
    denied: {
      title: '未允許使用相機',
      message: '允許後即可拍攝血壓計，也可以選擇現有的照片。',
    },
    blocked: {
      title: '相機權限已關閉',
      message: '請在手機設定中為家脈開啟相機權限，然後返回。',
    },
    failed: {
      title: '相機無法啟動',
      message: '可能有其他 App 正在使用相機。',
    },
  },
  failures: {
    noValues: {
      title: '找不到有效數值',
      message: '拍照可辨識血壓計和血糖機。請拍下完整的螢幕並避免反光，或在下方輸入數值。',
    },
    unavailable: {
      title: '無法使用辨識，請手動輸入',
      message: '請檢查網路，或稍後再試。',
    },
  },
};
