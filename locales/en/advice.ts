export const advice = {
  title: 'Latest reading: {{status}}',
  childTitle: 'No levels for children',
  texts: {
    bp: {
      low: 'Stand up slowly and drink enough water. If there is dizziness or faintness, or it stays low, please see a doctor.',
      ideal:
        'Keep up the daily habits, and measure at the same times each day. If anything changes, please see a doctor.',
      normal:
        'Regular exercise and little salt help to keep it there. If it starts to rise, please see a doctor.',
      highNormal: 'Less salt and a daily walk can help. If it stays there, please see a doctor.',
      high: 'Rest for five minutes and measure again, then each morning and evening this week. Take these readings along, and please see a doctor.',
    },
    glucose: {
      low: 'Take fast sugar, such as half a glass of juice, whenever glucose is this low, and recheck in 15 minutes. Note what came before it, and please see a doctor.',
      normal:
        'Regular meals and daily activity help to keep it there. If anything changes, please see a doctor.',
      elevated: 'Fewer sweet drinks and a walk after meals can help. If it stays there, please see a doctor.',
      high: 'Drink water, keep measuring, and note meals and activity. Take these readings along, and please see a doctor.',
    },
    lipid: {
      low: 'HDL, the protective cholesterol, is below its reference. Regular exercise and not smoking can raise it. For advice on this result, please see a doctor.',
      normal:
        'Vegetables, whole grains and exercise help to keep it there. To plan the next test, please see a doctor.',
      high: 'At least one value is above its reference. Less fried food and more fibre can help. For advice on this result, please see a doctor.',
    },
    body: {
      underweight:
        'Regular meals with enough protein can help. If weight was lost without trying, please see a doctor.',
      normal:
        'Balanced meals and daily activity help to keep it there. If weight changes quickly, please see a doctor.',
      overweight: 'Smaller portions and a daily walk can help. To set a safe goal, please see a doctor.',
      obese:
        'Even a small, steady loss is good for the heart and joints. To make a safe plan, please see a doctor.',
    },
  },
};
