/** The header names of each field, as lookup keys. A released export's header must stay in this table. */
export const FIELD_ALIASES = {
  member: 'member familymember name user patient person 成员 成員 家人 姓名',
  date: 'date datetime dateandtime measurementdate measuredat recordedat 日期 日期时间 日期時間 测量日期 測量日期 量測日期',
  time: 'time measurementtime timeofday 时间 時間 测量时间 測量時間 量測時間 记录时间 紀錄時間',
  dayPeriod: 'ampm 上下午 上午下午',
  timeZone: 'timezone utcoffset 时区 時區',
  timestamp: 'timestamp timestampunixms timestampunix unixtime exacttime 时间戳 時間戳記 精确时间 精確時間',
  pressure: 'bloodpressure bp pressure sysdia systolicdiastolic 血压 血壓',
  systolic: 'systolic sys sbp systolicpressure systolicbp systolicbloodpressure 收缩压 收縮壓 高压 高壓 上壓',
  diastolic:
    'diastolic dia dbp diastolicpressure diastolicbp diastolicbloodpressure 舒张压 舒張壓 低压 低壓 下壓',
  pulse: 'pulse pul pulserate heartrate hr bpm 脉搏 脈搏 心率 心跳 脉率',
  arm: 'arm 手臂 测量手臂 測量手臂',
  posture: 'posture position bodyposition 姿势 姿勢 体位',
  glucose: 'glucose bloodglucose bloodsugar bloodsugarmeasurement glucoselevel sugar bg 血糖 血糖值',
  hba1c: 'hba1c a1c 糖化血红蛋白 糖化血色素 糖化血紅素',
  glucoseType: 'glucosetype type tags tag meal mealtag timing period 血糖类型 血糖類型 类型 類型 时段 時段',
  exercised: 'afterexercise exercised 运动后 運動後',
  medicated: 'aftermedication medicated 用药后 用藥後',
  tcMgdl: 'totalcholesterol cholesterol tc chol 总胆固醇 總膽固醇 胆固醇 膽固醇',
  hdlMgdl: 'hdlcholesterol hdl hdlc 高密度脂蛋白 高密度脂蛋白胆固醇 高密度脂蛋白膽固醇',
  ldlMgdl: 'ldlcholesterol ldl ldlc 低密度脂蛋白 低密度脂蛋白胆固醇 低密度脂蛋白膽固醇',
  tgMgdl: 'triglycerides triglyceride tg 甘油三酯 三酸甘油酯 三酸甘油脂',
  weightKg: 'weight bodyweight 体重 體重',
  heightCm: 'height bodyheight 身高',
  note: 'note notes comment comments remark remarks memo 备注 備註 笔记 筆記',
};

export type CsvField = keyof typeof FIELD_ALIASES;
export const CSV_FIELDS = Object.keys(FIELD_ALIASES) as CsvField[];

/** The spellings of each unit, as lookup keys. */
export const UNIT_ALIASES = {
  mmHg: ['mmhg', '毫米汞柱'],
  bpm: ['bpm', 'min', 'beatsmin', '次分', '次分钟', '次分鐘'],
  mgdl: ['mgdl'],
  mmol: ['mmoll', 'mmol', '毫摩尔升'],
  percent: ['%', 'percent'],
  kg: ['kg', 'kgs', '公斤', '千克'],
  lb: ['lb', 'lbs', 'pounds', '磅'],
  jin: ['斤'],
  cm: ['cm', '厘米', '公分'],
  m: ['m', '米', '公尺'],
  inch: ['in', 'inch', 'inches', '英寸', '英吋'],
};

export type CsvUnit = keyof typeof UNIT_ALIASES;

/** The units that each numeric field accepts. */
export const FIELD_UNITS = {
  pressure: ['mmHg'],
  systolic: ['mmHg'],
  diastolic: ['mmHg'],
  pulse: ['bpm'],
  glucose: ['mgdl', 'mmol'],
  hba1c: ['percent'],
  tcMgdl: ['mgdl', 'mmol'],
  hdlMgdl: ['mgdl', 'mmol'],
  ldlMgdl: ['mgdl', 'mmol'],
  tgMgdl: ['mgdl', 'mmol'],
  weightKg: ['kg', 'lb', 'jin'],
  heightCm: ['cm', 'm', 'inch'],
} satisfies Partial<Record<CsvField, CsvUnit[]>>;

export type NumericField = keyof typeof FIELD_UNITS;

/** The fields that may hold the date. */
export const DATE_FIELDS: CsvField[] = ['date', 'time', 'timestamp'];

/** The fields of which every column is read. Of any other field, only the first column is. */
export const REPEATABLE_FIELDS: CsvField[] = ['glucose', 'glucoseType', 'note'];

export function isNumericField(field: CsvField | null): field is NumericField {
  return field !== null && field in FIELD_UNITS;
}
