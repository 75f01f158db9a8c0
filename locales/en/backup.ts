export const backup = {
  title: 'Back up',
  lastBackup: 'Last backup',
  noBackup: 'No backup yet',
  introduction:
    'A backup is one locked file with everyone’s readings, photos and reminders, and your settings. It brings them back on a new phone.',
  passphrase: 'Passphrase',
  passphraseHint: '{{min}} characters or more',
  passphraseTooShort: 'Use at least {{min}} characters',
  confirmation: 'Passphrase again',
  confirmationMismatch: 'The two passphrases are not the same',
  showPassphrase: 'Show what I type',
  warningTitle: 'Write your passphrase down',
  warningMessage: 'It cannot be recovered. Without it, nobody can open this backup, not even us.',
  create: 'Create backup',
  createFailedTitle: 'The backup was not made',
  createFailedMessage:
    'Your records have not been changed. Check that the phone has free space, then try again.',
  logTooLarge:
    'Your records are larger than the {{max}} MB that a backup holds. You can keep a copy with Export CSV in Settings.',
  readyTitle: 'Your backup file is ready',
  readyMessage: 'Make sure a copy is kept away from this phone, such as in your cloud drive or email.',
  shareAgain: 'Save or send the file',
  shareFailed:
    'The file could not be passed on, so no copy has been kept yet. Check that the phone has free space, then try again.',
  kilobytes: '{{size}} KB',
  megabytes: '{{size}} MB',
  counts: {
    members: 'Members',
    readings: 'Readings',
    reminders: 'Reminders',
    doses: 'Doses taken',
  },
  progress: {
    creating: 'Making your backup',
    opening: 'Opening your backup',
    restoring: 'Restoring your records',
    derivingKey: 'Preparing the key',
    encrypting: 'Locking your records',
    decrypting: 'Checking the records',
    writing: 'Saving to this phone',
    keepOpen: 'Please keep Kinpulse open.',
  },
  restore: {
    title: 'Restore',
    chooseTitle: 'Bring your records back',
    chooseMessage: 'Choose your Kinpulse backup file. You will see what it holds before anything changes.',
    chooseFile: 'Choose backup file',
    chooseAnother: 'Choose another file',
    passphrasePrompt: 'Enter the passphrase you chose when you made this backup.',
    wrongPassphrase: 'The passphrase is wrong, or the file is damaged. Nothing was changed.',
    open: 'Open backup',
    madeAt: 'Backup made',
    membersLabel: 'In this backup',
    modeLabel: 'This phone already has records',
    modes: {
      merge: {
        label: 'Merge',
        description:
          'Keeps this phone’s records and settings, and adds what is missing. The newer copy of a record wins.',
        action: 'Merge with this phone',
      },
      replace: {
        label: 'Replace',
        description: 'Deletes this phone’s records, and uses the backup’s records and settings instead.',
        action: 'Replace everything',
      },
    },
    action: 'Restore this backup',
    outcomes: {
      restored: {
        title: 'Your records are back',
        message: 'These are on this phone now, with your settings.',
      },
      merged: {
        title: 'The backup was merged',
        message: 'These were added or brought up to date.',
      },
      unchanged: {
        title: 'Nothing new to add',
        message: 'This phone already has everything in this backup.',
      },
    },
    confirmations: {
      replace: {
        title: 'Replace everything on this phone?',
        message:
          'Members, readings and reminders that are not in the backup will be deleted. This cannot be undone.',
        action: 'Delete and replace',
      },
      recover: {
        title: 'Start again from this backup?',
        message:
          'The records that cannot be opened will be set aside. Anything added after this backup was made will not appear.',
        action: 'Restore',
      },
    },
    problems: {
      tooManyMembers: {
        title: 'Too many members to merge',
        message:
          'Kinpulse holds up to {{max}} members, so nothing was changed. Delete a member first, or choose Replace.',
      },
      writeFailed: {
        title: 'The backup was not restored',
        message: 'No records were lost. Check that the phone has free space, then try again.',
      },
      notABackup: {
        title: 'This is not a Kinpulse backup',
        message: 'Look for a file whose name ends in .kinpulse. Nothing was changed.',
      },
      newerVersion: {
        title: 'This backup needs a newer Kinpulse',
        message: 'It was made by a newer version. Update the app, then try again. Nothing was changed.',
      },
      tooLarge: {
        title: 'This file is too large',
        message: 'A Kinpulse backup is never larger than {{max}} MB. Nothing was changed.',
      },
      damaged: {
        title: 'This backup is damaged',
        message:
          'It may not have been copied in full. Download it again, or choose another backup. Nothing was changed.',
      },
      unreadable: {
        title: 'This file could not be read',
        message: 'If it is in a cloud drive, download it to this phone first. Nothing was changed.',
      },
    },
  },
  crash: {
    title: 'Something went wrong',
    message: 'The records you saved are safe. Restart Kinpulse to carry on.',
    restart: 'Restart Kinpulse',
  },
};
