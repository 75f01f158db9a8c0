export const onboarding = {
  tagline: 'Your family’s blood pressure and glucose log',
  family: {
    title: 'One log for everyone',
    detail: 'Pressure, glucose, lipids and BMI',
  },
  photo: {
    title: 'Snap the monitor',
    detail: 'The numbers fill themselves in',
  },
  privacy: {
    title: 'Private by design',
    detail: 'Encrypted here. No account, no ads',
  },
  start: 'I understand, get started',
  restore: 'Restore a backup',
  firstMember: 'Who is first?',
  recovery: {
    title: 'Your records cannot be opened',
    keyMissing:
      'The key that unlocks them is missing. This can happen after moving to a new phone. Nothing has been erased.',
    unreadable: 'The file could not be read with this phone’s key. Nothing has been erased.',
    migrationFailed:
      'They could not be updated for this version of Kinpulse, and are unchanged. Free some storage space, then try again.',
    newerVersion: 'They were saved by a newer version of Kinpulse. Update the app, then try again.',
    unknown: 'Unlock the phone, then try again. Nothing has been erased.',
    stillFailing: 'They still cannot be opened',
  },
};
