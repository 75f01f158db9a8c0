export const urgent = {
  dismiss: 'Got it',
  veryHighPressure: {
    title: 'This blood pressure is very high',
    action: 'Sit quietly for five minutes, then measure again. If it is still this high, call a doctor now.',
    emergency:
      'Call emergency services for chest pain, shortness of breath, a severe headache, weakness, or trouble seeing or speaking.',
  },
  veryLowPressure: {
    title: 'This blood pressure is very low',
    action:
      'Sit or lie down, drink some water, and measure again in five minutes. If it is still this low, call a doctor now.',
    emergency: 'Call emergency services for fainting, confusion, chest pain, or cold and clammy skin.',
  },
  slowPulse: {
    title: 'This pulse is very slow',
    action: 'Rest for five minutes, then measure again. If it is still below 40, call a doctor now.',
    emergency: 'Call emergency services for fainting, dizziness, chest pain or shortness of breath.',
  },
  fastPulse: {
    title: 'This pulse is very fast',
    action: 'Rest for five minutes, then measure again. If it is still above 130, call a doctor now.',
    emergency: 'Call emergency services for fainting, dizziness, chest pain or shortness of breath.',
  },
  lowGlucose: {
    title: 'This glucose is low',
    action:
      'Take 15 g of fast sugar now, such as half a glass of juice, and check again in 15 minutes. If it is still low, repeat and call a doctor.',
    emergency:
      'Call emergency services for confusion, a seizure or fainting. Give nothing by mouth to someone who cannot swallow.',
  },
  veryLowGlucose: {
    title: 'This glucose is dangerously low',
    action:
      'Take 15 to 20 g of fast sugar at once, such as juice or glucose tablets. Do not stay alone or drive. Check again in 15 minutes, and call a doctor now.',
    emergency:
      'Call emergency services if it does not rise, or for confusion, a seizure or fainting. Give nothing by mouth to someone who cannot swallow.',
  },
  veryHighGlucose: {
    title: 'This glucose is very high',
    action:
      'Wash and dry your hands, check again, and drink some water. If it is still this high, call a doctor now.',
    emergency:
      'Call emergency services for vomiting, stomach pain, deep or fast breathing, confusion or unusual drowsiness.',
  },
};
