export const validation = {
  required: 'Please fill this in',
  notANumber: 'Enter a number, such as 93.5',
  notAnInteger: 'Enter a whole number',
  outOfRange: 'Enter a value from {{min}} to {{max}}',
  systolicNotAboveDiastolic: 'Systolic must be higher than diastolic',
  lipidValueRequired: 'Enter at least one value',
  futureTime: 'The time cannot be in the future',
  futureDate: 'The date cannot be in the future',
  tooLong: 'Use at most {{max}} characters',
};
