export const settings = {
  preferences: 'Preferences',
  yourData: 'Your data',
  about: 'About',
  units: 'Units',
  unitsNote: 'Changing a unit only changes how values are shown. HbA1c is always a percentage.',
  language: 'Language',
  languages: {
    system: 'System',
    en: 'English',
    zhHans: '简体中文',
    zhHant: '繁體中文',
  },
  appearance: 'Appearance',
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  accent: 'Accent colour',
  accents: {
    green: 'Green',
    blue: 'Blue',
    orange: 'Orange',
    purple: 'Purple',
    red: 'Red',
    teal: 'Teal',
  },
  appearanceNote: 'Level colours stay the same with every accent. Text size follows your phone’s settings.',
  backUp: 'Back up',
  neverBackedUp: 'Never',
  daysAgo_one: '{{count}} day ago',
  daysAgo_other: '{{count}} days ago',
  restore: 'Restore',
  exportCsv: 'Export CSV',
  importCsv: 'Import from another app',
  feedback: 'Send feedback',
  disclaimer: 'Disclaimer',
  privacy: 'Privacy',
  version: 'Kinpulse {{version}}',
  disclaimerPoints: {
    ranges: {
      title: 'Your doctor’s targets come first',
      detail:
        'Kinpulse does not diagnose or treat. Never change a medicine or a dose because of a level shown here.',
    },
    children: {
      title: 'Children have their own ranges',
      detail: 'With a birth date, no level is shown for blood pressure under 13 or BMI under 18.',
    },
    photos: {
      title: 'Check what a photo fills in',
      detail: 'A photo can be misread. Compare the numbers with the display before you save.',
    },
    emergency: {
      title: 'In an emergency, call for help',
      detail: 'If someone feels very unwell, call emergency services, whatever the numbers say.',
    },
  },
  privacyPoints: {
    records: {
      title: 'Records stay on this phone',
      detail:
        'Names, photos, readings and notes are encrypted. The key is in the phone’s keychain. There is no account and no advertising.',
    },
    photos: {
      title: 'A monitor photo is read, then forgotten',
      detail:
        'It goes to our server without its location data. Neither the photo nor its numbers are kept there.',
    },
    reminders: {
      title: 'Reminders are held by the system',
      detail:
        'The phone stores each reminder’s title and the member’s name without Kinpulse’s encryption. They never include a reading.',
    },
    sharing: {
      title: 'You decide what is shared',
      detail:
        'A backup is locked with your passphrase. Reports and CSV files are not locked, so share them with care.',
    },
    crashes: {
      title: 'Crash reports hold no health data',
      detail:
        'If the app fails, it may send Sentry the kind of error and where in the code it happened. Names, readings, notes and photos are never included.',
    },
  },
};
