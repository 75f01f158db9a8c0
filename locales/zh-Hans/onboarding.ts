import type { en } from '../en';

export const onboarding: typeof en.onboarding = {
  tagline: '全家人的血压血糖记录本',
  family: {
    title: '全家一本记录',
    detail: '血压、血糖、血脂和 BMI',
  },
  photo: {
    title: '拍下仪器屏幕',
    detail: '数值自动填好',
  },
  privacy: {
    title: '隐私有保障',
    detail: '本机加密，无需账号，没有广告',
  },
  start: '我已了解，开始使用',
  restore: '从备份恢复',
  firstMember: '先为谁记录？',
  recovery: {
    title: '暂时无法打开您的记录',
    keyMissing: '找不到解锁记录的密钥，换手机后可能出现这种情况。记录没有被删除。',
    unreadable: '无法用本机密钥读取记录文件。记录没有被删除。',
    migrationFailed: '记录未能升级到当前版本，内容保持不变。请清理一些存储空间后重试。',
    newerVersion: '这些记录由较新版本的家脉保存。请更新应用后重试。',
    unknown: '请解锁手机后重试。记录没有被删除。',
    stillFailing: '仍然无法打开',
  },
};
