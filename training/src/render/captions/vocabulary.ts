import type { Random } from '../../random.js';
import { BUTTON_WORDS, sampleProductText, sampleStatusText, STATUS_WORDS } from '../vocabulary.js';

const splitWords = (text: string): string[] => text.split(/\s*\|\s*/);

/** What a multi-function meter shows when it measures something other than glucose, grouped by analyte. */
const ANALYTE_CAPTIONS = [
  'KET | KET | KET | Ket | KETO | Keto | KT | β-KET | β-Ket | BHB',
  'KETONE | KETONE | Ketone | Ketone | ketone | KETONES | Ketones | β-Ketone | ß-KETONE | 血酮 | 酮体 | 酮體',
  'CHOL | CHOL | CHOL | Chol | chol | CHO | CHL | TC | TCH | T-CHO | T-CHOL',
  'CHOLESTEROL | Cholesterol | Cholesterol | Colesterol | Cholesterin | 胆固醇 | 膽固醇 | 总胆固醇 | 血脂',
  'UA | UA | URIC | Uric | URIC ACID | Uric Acid | Uric acid | 尿酸',
  'TG | TRIG | Trig | HDL | LDL | Triglycerides | 甘油三酯 | LAC | Lac | LACT | LACTATE | Lactate | 乳酸 | Hb | HbA1c',
].map(splitWords);

/** Units and captions of thermometers, hygrometers, oximeters, scales and other instruments. */
const INSTRUMENT_CAPTIONS = [
  '°C | °C | °C | °c | °F',
  '%SpO2 | %SpO2 | SpO2 | SpO2% | SPO2 | PRbpm | PR bpm | PI% | Oximeter | OXIMETER | 血氧',
  '°C | °F | % | %RH | RH% | %SpO2 | kg | kg | KG | lb | oz | kWh | km/h | kcal | ppm | hPa | kPa | INR | pH | BMI',
  'TEMP | Temp | TEMPERATURE | Temperature | HUMIDITY | Humidity | INDOOR | Indoor | OUTDOOR | Outdoor | ROOM | Room',
  'Celsius | MAX | MIN | MAX/MIN | HEAT | COOL | Body | TARE | 温度 | 湿度 | 溫度 | 室内',
].map(splitWords);

/** Words that glucose meters show, including near misses of the captions above. */
const GLUCOSE_METER_WORDS = splitWords(
  `GLU | GLU | Glu | GLUCOSE | Glucose | Blood Glucose | BG | GLUC | 血糖 | 餐前 | 餐后 | 空腹 | mg/dL | mg/dL | mg/dl |
  MG/DL | SET | SET | Set | TEST | Test | CHECK | Check | CHEK | CODE | Code | CTL | CTRL | QC | AC | PC | Gen | HI | LO |
  LOW | HIGH | Low | High | HYPO | LOG | Logbook | NEXT | KEY | KIT | METER | Meter | TOUCH | Touch | ONE | USB | DAY |
  AVG | MON | TUE | WED | THU | FRI | SAT | SUN | Before Meal | After Meal | Fasting | In Range | Target | Result |
  Add Comment | Notes | Menu | Back | Done | Control | Monitoring | System | Active | Ultra | Select | Smart | Lite`,
);

export function sampleAnalyteCaption(random: Random): string {
  return random.pickItem(random.pickItem(ANALYTE_CAPTIONS));
}

export function sampleInstrumentCaption(random: Random): string {
  return random.pickItem(random.pickItem(INSTRUMENT_CAPTIONS));
}

/** Parts of brand names. Many also occur in the captions, so that the spotter must read whole words. */
const SYLLABLES =
  `et ete to one ton ne ke che cho ol les ter er tes st est ur ric ic ac id la tate tri ig ra per for
  ma glu co care con tour on se fi re in ex el al an cu te ta ro lo cl ck ch mo bi dia med tec sy pl us ve`.split(
    /\s+/,
  );

function sampleBrandName(random: Random): string {
  const sampleWord = (): string => {
    const letters = Array.from({ length: random.nextInteger(2, 4) }, () => random.pickItem(SYLLABLES)).join(
      '',
    );
    return letters[0].toUpperCase() + letters.slice(1);
  };
  const name = random.nextBoolean(0.8)
    ? sampleWord()
    : sampleWord() + random.pickItem([' ', '-', '']) + sampleWord();
  return random.pickItem([name, name, name, name.toUpperCase(), name.toUpperCase(), name.toLowerCase()]);
}

function sampleLetters(random: Random): string {
  const letters = Array.from({ length: random.nextInteger(1, 7) }, () =>
    random.pickItem([...'AABCCDEEFGHHIIKLLMNOOPRSTTUVWXYZ']),
  ).join('');
  return random.pickItem([letters, letters, letters[0] + letters.slice(1).toLowerCase()]);
}

/** Returns a text that says nothing against a glucose reading. */
export function sampleNeutralText(random: Random): string {
  const samplers = {
    meter: () => random.pickItem(GLUCOSE_METER_WORDS),
    status: () => random.pickItem([...STATUS_WORDS, ...BUTTON_WORDS]),
    date: () => sampleStatusText(random),
    product: () => sampleProductText(random),
    brand: () => sampleBrandName(random),
    letters: () => sampleLetters(random),
  };
  return samplers[
    random.pickWeighted({ meter: 5, status: 2, date: 1, product: 1, brand: 6, letters: 2.5 })
  ]();
}
