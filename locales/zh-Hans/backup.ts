import type { en } from '../en';

export const backup: typeof en.backup = {
  title: '备份',
  lastBackup: '上次备份',
  noBackup: '还没有备份',
  introduction: '备份是一个加密文件，包含所有成员的记录、照片、提醒和您的设置。换手机后可以用它找回。',
  passphrase: '备份密码',
  passphraseHint: '至少 {{min}} 个字符',
  passphraseTooShort: '请输入至少 {{min}} 个字符',
  confirmation: '再次输入密码',
  confirmationMismatch: '两次输入的密码不一致',
  showPassphrase: '显示输入的内容',
  warningTitle: '请把密码记下来',
  warningMessage: '密码无法找回。没有密码，任何人都打不开这个备份，我们也不例外。',
  create: '创建备份',
  createFailedTitle: '未能创建备份',
  createFailedMessage: '您的记录没有被更改。请确认手机还有可用空间，然后重试。',
  logTooLarge: '您的记录超过了备份的 {{max}} MB 上限。可以在设置中导出 CSV 来保存副本。',
  readyTitle: '备份文件已生成',
  readyMessage: '请确认已在这部手机以外保存一份，例如网盘或邮箱。',
  shareAgain: '保存或发送文件',
  shareFailed: '文件未能发出，目前还没有保存任何副本。请确认手机还有可用空间，然后重试。',
  kilobytes: '{{size}} KB',
  megabytes: '{{size}} MB',
  counts: {
    members: '成员',
    readings: '记录',
    reminders: '提醒',
    doses: '用药打卡',
  },
  progress: {
    creating: '正在创建备份',
    opening: '正在打开备份',
    restoring: '正在恢复记录',
    derivingKey: '正在生成密钥',
    encrypting: '正在加密记录',
    decrypting: '正在检查记录',
    writing: '正在保存到这部手机',
    keepOpen: '请不要离开家脉。',
  },
  restore: {
    title: '恢复备份',
    chooseTitle: '找回您的记录',
    chooseMessage: '请选择家脉的备份文件。恢复之前，您可以先查看其中的内容。',
    chooseFile: '选择备份文件',
    chooseAnother: '选择其他文件',
    passphrasePrompt: '请输入创建这个备份时设置的密码。',
    wrongPassphrase: '密码不正确，或文件已损坏。没有更改任何内容。',
    open: '打开备份',
    madeAt: '备份时间',
    membersLabel: '备份中的成员',
    modeLabel: '这部手机上已有记录',
    modes: {
      merge: {
        label: '合并',
        description: '保留这部手机的记录和设置，补上缺少的内容。同一条记录以较新的为准。',
        action: '合并到这部手机',
      },
      replace: {
        label: '替换',
        description: '删除这部手机的记录，改用备份中的记录和设置。',
        action: '全部替换',
      },
    },
    action: '恢复这个备份',
    outcomes: {
      restored: {
        title: '记录已恢复',
        message: '以下内容和您的设置已恢复到这部手机。',
      },
      merged: {
        title: '备份已合并',
        message: '已添加或更新以下内容。',
      },
      unchanged: {
        title: '没有需要添加的内容',
        message: '这部手机已有这个备份中的全部内容。',
      },
    },
    confirmations: {
      replace: {
        title: '要替换这部手机上的全部记录吗？',
        message: '不在备份中的成员、记录和提醒都会被删除，且无法撤销。',
        action: '删除并替换',
      },
      recover: {
        title: '要从这个备份重新开始吗？',
        message: '无法打开的记录会被另行保留。这个备份之后添加的内容不会显示。',
        action: '恢复',
      },
    },
    problems: {
      tooManyMembers: {
        title: '成员太多，无法合并',
        message: '家脉最多支持 {{max}} 位成员，因此没有更改任何内容。请先删除成员，或选择“替换”。',
      },
      writeFailed: {
        title: '未能恢复备份',
        message: '记录没有丢失。请确认手机还有可用空间，然后重试。',
      },
      notABackup: {
        title: '这不是家脉的备份',
        message: '请查找名称以 .kinpulse 结尾的文件。没有更改任何内容。',
      },
      newerVersion: {
        title: '需要更新家脉',
        message: '这个备份来自较新的版本。请更新应用后重试。没有更改任何内容。',
      },
      tooLarge: {
        title: '文件太大',
        message: '家脉的备份不会超过 {{max}} MB。没有更改任何内容。',
      },
      damaged: {
        title: '备份已损坏',
        message: '文件可能没有复制完整。请重新下载，或选择其他备份。没有更改任何内容。',
      },
      unreadable: {
        title: '无法读取文件',
        message: '如果文件在网盘中，请先下载到这部手机。没有更改任何内容。',
      },
    },
  },
  crash: {
    title: '出了点问题',
    message: '已保存的记录不受影响。请重新启动家脉以继续使用。',
    restart: '重新启动家脉',
  },
};
