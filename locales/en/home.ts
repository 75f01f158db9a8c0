export const home = {
  streak: '{{dayCount}}-day streak',
  readingsToday_one: '{{count}} reading today',
  readingsToday_other: '{{count}} readings today',
  checkInSummary: 'Recorded on {{dayCount}} of the last 7 days',
  noAdultRange: 'Adult ranges do not apply under {{age}}',
  recentReadings: 'Recent readings',
  openProfile: 'Opens the profile',
  openTrends: 'Opens Trends',
  add: {
    bp: 'Add blood pressure',
    glucose: 'Add glucose',
    lipid: 'Add lipids',
    body: 'Add weight',
  },
  empty: {
    bp: 'Type the first reading, or take a photo of the monitor.',
    glucose: 'Add a meter reading',
    lipid: 'Add the values from a lab report',
    body: 'Add height and weight',
  },
  lipidAbove: '{{name}} above',
  lipidBelow: '{{name}} below',
};
