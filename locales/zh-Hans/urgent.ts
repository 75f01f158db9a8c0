import type { en } from '../en';

export const urgent: typeof en.urgent = {
  dismiss: '知道了',
  veryHighPressure: {
    title: '这次血压非常高',
    action: '请安静坐下休息五分钟后再测一次。如果仍然这么高，请立即联系医生。',
    emergency: '如有胸痛、气短、剧烈头痛、肢体无力、视物不清或说话困难，请立即拨打急救电话。',
  },
  veryLowPressure: {
    title: '这次血压非常低',
    action: '请坐下或躺下，喝些水，五分钟后再测一次。如果仍然这么低，请立即联系医生。',
    emergency: '如有晕厥、意识模糊、胸痛或皮肤湿冷，请立即拨打急救电话。',
  },
  slowPulse: {
    title: '这次心率非常慢',
    action: '请休息五分钟后再测一次。如果仍低于 40，请立即联系医生。',
    emergency: '如有晕厥、头晕、胸痛或气短，请立即拨打急救电话。',
  },
  fastPulse: {
    title: '这次心率非常快',
    action: '请休息五分钟后再测一次。如果仍高于 130，请立即联系医生。',
    emergency: '如有晕厥、头晕、胸痛或气短，请立即拨打急救电话。',
  },
  lowGlucose: {
    title: '这次血糖偏低',
    action: '请马上吃 15 克速效糖，例如半杯果汁，15 分钟后复测。如果仍然偏低，请再吃一次并联系医生。',
    emergency: '如有意识模糊、抽搐或晕厥，请立即拨打急救电话。无法吞咽时不要喂食。',
  },
  veryLowGlucose: {
    title: '这次血糖低到危险水平',
    action: '请立即吃 15 至 20 克速效糖，例如果汁或葡萄糖片。不要独处或开车。15 分钟后复测，并立即联系医生。',
    emergency: '如果血糖没有回升，或有意识模糊、抽搐、晕厥，请立即拨打急救电话。无法吞咽时不要喂食。',
  },
  veryHighGlucose: {
    title: '这次血糖非常高',
    action: '请洗净并擦干双手后复测，并喝些水。如果仍然这么高，请立即联系医生。',
    emergency: '如有呕吐、腹痛、呼吸深快、意识模糊或异常嗜睡，请立即拨打急救电话。',
  },
};
