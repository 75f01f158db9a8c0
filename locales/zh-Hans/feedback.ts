import type { en } from '../en';

export const feedback: typeof en.feedback = {
  category: '反馈类型',
  categories: {
    problem: '遇到问题',
    idea: '功能建议',
    recognition: '拍照识别',
    other: '其他',
  },
  message: '反馈内容',
  privacyNote: '只会发送您填写的内容和应用版本，不附带任何记录。',
  send: '用邮件发送',
  subject: '家脉 {{version}} 反馈：{{category}}',
  savedAsDraft: '未能打开邮件应用，内容已保存为草稿。',
  drafts: '草稿',
  draft: '反馈草稿',
  deleteDraft: '删除草稿',
};
