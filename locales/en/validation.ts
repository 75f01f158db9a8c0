export const validation = {
  required: 'Please fill this in',
  notANumber: 'Enter a number, such as 93.5',
  notAnInteger: 'Enter a whole number',
  outOfRange: 'Enter a value from {{min}} to {{max}}',
  systolicNotAboveDiastolic: 'Systolic must be higher than diastolic',
  lipidValueRequired: 'Enter at least one value',
  futureTime: 'The time cannot be in the future',
  pastTime: 'This time has passed. Choose a later time or date',
  dayRequired: 'Choose at least one day',
  tooLong: 'Use at most {{max}} characters',
};
