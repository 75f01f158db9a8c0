import type { en } from '../en';

export const settings: typeof en.settings = {
  preferences: '偏好设置',
  yourData: '您的数据',
  about: '关于',
  units: '单位',
  unitsNote: '更改单位只影响显示方式，不会改动记录。糖化血红蛋白始终以百分比显示。',
  language: '语言',
  languages: {
    system: '跟随系统',
    en: 'English',
    zhHans: '简体中文',
    zhHant: '繁體中文',
  },
  appearance: '外观',
  theme: '主题',
  themes: {
    system: '跟随系统',
    light: '浅色',
    dark: '深色',
  },
  accent: '主题色',
  accents: {
    green: '绿色',
    blue: '蓝色',
    orange: '橙色',
    purple: '紫色',
    red: '红色',
    teal: '青色',
  },
  appearanceNote: '等级颜色不随主题色改变。文字大小跟随手机的设置。',
  backUp: '备份',
  neverBackedUp: '从未备份',
  daysAgo_one: '{{count}} 天前',
  daysAgo_other: '{{count}} 天前',
  restore: '恢复',
  exportCsv: '导出 CSV',
  importCsv: '从其他应用导入',
  feedback: '意见反馈',
  disclaimer: '免责声明',
  privacy: '隐私',
  version: '家脉 {{version}}',
  disclaimerPoints: {
    ranges: {
      title: '以医生的目标为准',
      detail: '家脉不做诊断或治疗。请勿根据这里显示的等级自行调整药物或剂量。',
    },
    children: {
      title: '儿童有不同的标准',
      detail: '填写出生日期后，未满 13 岁不显示血压等级，未满 18 岁不显示 BMI 等级。',
    },
    photos: {
      title: '请核对拍照识别的数值',
      detail: '照片可能识别有误，保存前请与仪器屏幕核对。',
    },
    emergency: {
      title: '紧急情况请立即求助',
      detail: '如果感到严重不适，无论数值如何，都请立即拨打急救电话。',
    },
  },
  privacyPoints: {
    records: {
      title: '记录只保存在本机',
      detail: '姓名、头像、读数和备注均已加密，密钥保存在手机的钥匙串中。无需账号，没有广告。',
    },
    photos: {
      title: '仪器照片识别后即丢弃',
      detail: '照片会去除位置信息后发送到我们的服务器。服务器不保存照片，也不保存数值。',
    },
    reminders: {
      title: '提醒由系统保管',
      detail: '手机会保存提醒的标题和成员姓名，这部分不经家脉加密，其中不含任何读数。',
    },
    sharing: {
      title: '分享什么由您决定',
      detail: '备份由您的密码加密。报告和 CSV 文件没有加密，请谨慎分享。',
    },
    crashes: {
      title: '崩溃报告不含健康数据',
      detail: '应用出错时，可能会向 Sentry 发送错误类型和代码位置，绝不包含姓名、读数、备注或照片。',
    },
  },
};
