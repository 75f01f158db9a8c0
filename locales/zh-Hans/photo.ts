import type { en } from '../en';

export const photo: typeof en.photo = {
  filled: '已从照片识别，请核对。',
  retake: '重新拍照',
  takePhoto: '拍照',
  torch: '补光灯',
  gallery: '相册',
  chooseFromGallery: '从相册选择',
  typeInstead: '手动输入',
  frameHint: '请对准血压计或血糖仪的屏幕',
  glareHint: '如有反光，请稍微倾斜',
  processing: '正在识别…',
  processingHint: '只需几秒钟',
  captureFailed: '未能获取照片，请重试。',
  notice: {
    title: '照片将上传以供识别',
    upload: '照片会发送到家脉服务器，用于识别屏幕上的数字。',
    privacy: '照片不会被保存，也不附带姓名或位置。',
    review: '数字经您核对后才会保存。',
    accept: '继续',
  },
  allowCamera: '允许使用相机',
  cameraProblems: {
    asking: {
      title: '家脉需要使用相机',
      message: '相机仅用于拍摄血压计或血糖仪。',
    },
    denied: {
      title: '未允许使用相机',
      message: '允许后即可拍摄血压计，也可以选择已有的照片。',
    },
    blocked: {
      title: '相机权限已关闭',
      message: '请在手机设置中为家脉开启相机权限，然后返回。',
    },
    failed: {
      title: '相机未能启动',
      message: '可能有其他应用正在使用相机。',
    },
  },
  failures: {
    noValues: {
      title: '未找到有效数值',
      message: '拍照可识别血压计和血糖仪。请拍下完整的屏幕并避免反光，或在下方输入数值。',
    },
    unavailable: {
      title: '识别不可用，请手动输入',
      message: '请检查网络，或稍后再试。',
    },
  },
};
