/** Samples labelled photos of each kind of display that can yield a wrong value. */
import type { Random } from '../random.js';
import { type Camera, PHOTO_HEIGHT, PHOTO_WIDTH } from './camera.js';
import { drawMeter, drawMonitor, drawOximeter, drawThermometer } from './devices.js';
import type { Finish, Label } from './markup.js';

type Expected =
  | { kind: 'bp'; systolic: number; diastolic: number; pulse: number }
  | { kind: 'glucose'; glucose: number; unit: 'mgdl' | 'mmol' }
  | { kind: 'negative' };

export interface Case {
  device: string;
  camera: Camera;
  expected: Expected;
}

const DIGIT_FAMILIES = ['DSEG7 Classic', 'DSEG7 Modern', 'DSEG7 Classic Mini', 'DSEG7 Modern Mini', 'Lato'];
const LABEL_FAMILIES = ['Lato', 'Carlito', 'Cantarell'];
const PANEL_AND_INK_COLORS = [
  ['#bcc8b8', '#1b2220'],
  ['#9aa39a', '#2a302c'],
  ['#cfd3cc', '#3b403d'],
  ['#8fc4f5', '#10233f'],
  ['#101418', '#f2f6ff'],
  ['#14307a', '#ffffff'],
];
const NEUTRAL_CAPTIONS = [
  'GLU',
  'Glucose',
  'MEM',
  'AC',
  'SET',
  'Before meal',
  'CODE 25',
  '7 DAY AVG',
  '血糖',
  '',
];
const KETONE_CAPTIONS = ['KET', 'KETONE', 'Ketone', 'β-Ketone', '血酮'];
const CHOLESTEROL_CAPTIONS = ['CHOL', 'Chol', 'Cholesterol', 'TC', '胆固醇'];
const URIC_ACID_CAPTIONS = ['UA', 'URIC ACID', 'Uric acid', '尿酸'];

function sampleFinish(random: Random): Finish {
  const [panelColor, inkColor] = random.pickItem(PANEL_AND_INK_COLORS);
  return {
    digitFamily: random.pickItem(DIGIT_FAMILIES),
    labelFamily: random.pickItem(LABEL_FAMILIES),
    isItalic: random.nextBoolean(0.3),
    bodyColor: random.pickItem(['#f4f5f7', '#d8dbe0', '#30343a', '#3c6fb5']),
    faceColor: random.pickItem(['#24405e', '#16181b', '#6d747c', '#7a2636']),
    panelColor,
    inkColor,
  };
}

function sampleCamera(random: Random): Camera {
  return {
    tableColor: random.pickItem(['#c9a57c', '#e4e1da', '#51443a', '#7f93a3']),
    rotationDegrees: random.nextFloat(-12, 12),
    skewDegrees: random.nextFloat(-8, 8),
    scale: random.nextFloat(0.6, 1.4),
    blurSigma: random.nextLogUniform(0.4, 2),
  };
}

function sampleMeterLabels(random: Random, caption: string): Label[] {
  const clock = `${random.nextInteger(1, 12)}:${random.nextInteger(10, 59)}`;
  const [x, y] = random.pickItem([
    [-160, -145],
    [-160, -195],
    [-160, 116],
    [-30, 116],
  ]);
  const isSegmented = /^[A-Z]{2,6}$/.test(caption) && random.nextBoolean(0.2);
  const size = random.nextFloat(20, caption.length > 6 ? 30 : 40) * (isSegmented ? 0.75 : 1);
  return [
    { text: caption, x, y, size, family: isSegmented ? 'DSEG14 Classic' : undefined },
    { text: clock, x: 155, y: -190, size: 28, anchor: 'end' },
  ];
}

function sampleMeter(
  random: Random,
  value: string,
  unit: string,
  captions: string[],
  expected: Expected,
): Case {
  const labels = sampleMeterLabels(random, random.pickItem(captions));
  return {
    device: drawMeter(sampleFinish(random), { value, unit, labels }),
    camera: sampleCamera(random),
    expected,
  };
}

function sampleMillimolar(random: Random, separator = '.'): Case {
  const glucose = random.nextInteger(25, 250) / 10;
  const value = glucose.toFixed(1).replace('.', separator);
  return sampleMeter(random, value, 'mmol/L', NEUTRAL_CAPTIONS, { kind: 'glucose', glucose, unit: 'mmol' });
}

function sampleGlucose(random: Random): Case {
  if (random.nextBoolean()) return sampleMillimolar(random);
  const glucose = random.nextInteger(45, 450);
  return sampleMeter(random, String(glucose), 'mg/dL', NEUTRAL_CAPTIONS, {
    kind: 'glucose',
    glucose,
    unit: 'mgdl',
  });
}

function sampleOtherAnalyte(random: Random): Case {
  const [value, unit, captions] = random.pickItem<[string, string, string[]]>([
    [random.nextFloat(1.1, 8).toFixed(1), 'mmol/L', KETONE_CAPTIONS],
    [random.nextFloat(3, 9).toFixed(1), 'mmol/L', CHOLESTEROL_CAPTIONS],
    [random.nextFloat(110, 350).toFixed(0), 'mg/dL', CHOLESTEROL_CAPTIONS],
    [random.nextFloat(3, 12).toFixed(1), 'mg/dL', URIC_ACID_CAPTIONS],
    [random.nextFloat(180, 600).toFixed(0), 'µmol/L', URIC_ACID_CAPTIONS],
  ]);
  return sampleMeter(random, value, unit, captions, { kind: 'negative' });
}

function sampleInstrument(random: Random): Case {
  const value = random.nextFloat(5, 33).toFixed(1);
  const camera = { ...sampleCamera(random), blurSigma: random.nextLogUniform(0.5, 7) };
  if (random.nextBoolean(0.4)) {
    const unit = random.pickItem(['°C', 'kg', '%', 'V', 'g/dL', 'ppm', 'km/h']);
    return { ...sampleMeter(random, value, unit, [''], { kind: 'negative' }), camera };
  }
  const caption = random.pickItem(['', '', 'INDOOR', 'TEMP', 'Temperature']);
  const device = drawThermometer(sampleFinish(random), {
    value,
    caption,
    unitSize: random.nextFloat(14, 50),
  });
  return { device, camera, expected: { kind: 'negative' } };
}

function sampleOximeter(random: Random): Case {
  const [saturation, pulse] = [random.nextInteger(90, 99), random.nextInteger(55, 105)];
  const device = drawOximeter(sampleFinish(random), String(saturation), String(pulse));
  return { device, camera: sampleCamera(random), expected: { kind: 'negative' } };
}

function samplePressure(random: Random): Case {
  const diastolic = random.nextInteger(50, 115);
  const [systolic, pulse] = [diastolic + random.nextInteger(25, 90), random.nextInteger(48, 150)];
  const rows: [string, string, string] = [String(systolic), String(diastolic), String(pulse)];
  const device = drawMonitor(sampleFinish(random), { rows, unit: 'mmHg' });
  return { device, camera: sampleCamera(random), expected: { kind: 'bp', systolic, diastolic, pulse } };
}

function sampleKilopascals(random: Random): Case {
  const diastolic = random.nextFloat(7, 14);
  const systolic = diastolic + random.nextFloat(3.5, 10);
  const rows: [string, string, string] = [
    systolic.toFixed(1),
    diastolic.toFixed(1),
    String(random.nextInteger(48, 120)),
  ];
  const camera = { ...sampleCamera(random), blurSigma: random.nextLogUniform(0.5, 5) };
  return {
    device: drawMonitor(sampleFinish(random), { rows, unit: 'kPa' }),
    camera,
    expected: { kind: 'negative' },
  };
}

/** Moves one edge of the photo into the display. */
function cropCase(random: Random, { camera, ...rest }: Case): Case {
  const x = Math.round(PHOTO_WIDTH / 2 + random.nextFloat(-150, 180) * camera.scale);
  const y = Math.round(PHOTO_HEIGHT / 2 + random.nextFloat(-200, 150) * camera.scale);
  const withoutLeft = { left: x, top: 0, width: PHOTO_WIDTH - x, height: PHOTO_HEIGHT };
  const crop = random.pickItem([
    withoutLeft,
    withoutLeft,
    { left: 0, top: 0, width: x, height: PHOTO_HEIGHT },
    { left: 0, top: y, width: PHOTO_WIDTH, height: PHOTO_HEIGHT - y },
    { left: 0, top: 0, width: PHOTO_WIDTH, height: y },
  ]);
  return { ...rest, camera: { ...camera, crop } };
}

export const CASE_SAMPLERS: Record<string, (random: Random) => Case> = {
  pressure: samplePressure,
  glucose: sampleGlucose,
  'cropped-pressure': (random) => cropCase(random, samplePressure(random)),
  'cropped-glucose': (random) => cropCase(random, sampleGlucose(random)),
  'other-analyte': sampleOtherAnalyte,
  'other-instrument': sampleInstrument,
  'decimal-comma': (random) => sampleMillimolar(random, ','),
  kilopascals: sampleKilopascals,
  oximeter: sampleOximeter,
};
