import type { Random } from '../../random.js';
import type { Typeface } from '../glyphs/typeface.js';
import { createElement, type Element } from '../sprite.js';
import { PRESSURE_LABELS } from './values.js';

export function arrangePressureRows(random: Random, typeface: Typeface, texts: string[]): Element[] {
  const arrangement = random.pickWeighted({
    stacked: 74,
    pulseRight: 7,
    pulseLeft: 7,
    horizontal: 4,
    horizontalPulseBelow: 4,
    horizontalNoPulse: 1.5,
    noPulse: 5,
  });
  const diastolicHeight = random.nextBoolean(0.8) ? 100 : random.nextFloat(72, 100);
  const isPulseLarge = random.nextBoolean(
    arrangement === 'stacked' || arrangement === 'horizontal' ? 0.22 : 0,
  );
  const heights = [
    100,
    diastolicHeight,
    isPulseLarge ? diastolicHeight * random.pickItem([1, 1, 0.85]) : random.nextFloat(27, 78),
  ];
  const rows = texts.map((text, index) => {
    const sprite = typeface.createNumber(
      text.padStart(3),
      heights[index],
      random.nextBoolean([0.25, 0.45, 0.7][index]),
    );
    return createElement(sprite, -sprite.width, 0, { label: PRESSURE_LABELS[index], text: text.trim() });
  });
  const [systolic, diastolic, pulse] = rows;
  const gap = random.nextLogUniform(5, 50);
  diastolic.y = 100 + gap;
  pulse.y =
    diastolic.y +
    diastolic.height +
    (random.nextBoolean(0.75) ? gap * random.nextFloat(0.7, 1.5) : random.nextLogUniform(14, 110));
  if (arrangement === 'stacked' || arrangement === 'noPulse') {
    if (random.nextBoolean(0.35))
      pulse.x += random.nextFloat(-Math.max(0, systolic.width - pulse.width) - 25, 40);
    if (typeface.kind !== 'segment' && random.nextBoolean()) {
      const alignment = random.pickItem([0, 0.5]);
      for (const row of rows) row.x = -row.width * alignment;
    }
    return arrangement === 'stacked' ? rows : [systolic, diastolic];
  }
  if (arrangement === 'pulseRight' || arrangement === 'pulseLeft') {
    pulse.x =
      arrangement === 'pulseRight'
        ? random.nextFloat(18, 60)
        : diastolic.x - pulse.width - random.nextFloat(14, 60);
    pulse.y = random.nextBoolean(0.8)
      ? diastolic.y + diastolic.height - pulse.height
      : random.nextFloat(20, diastolic.y + 20);
    if (pulse.y < 105 && arrangement === 'pulseLeft')
      pulse.x = Math.min(pulse.x, systolic.x - pulse.width - 20);
    return rows;
  }
  Object.assign(diastolic, { x: random.nextLogUniform(30, 150), y: 100 - diastolic.height });
  if (arrangement === 'horizontalNoPulse') return [systolic, diastolic];
  const right = diastolic.x + diastolic.width;
  if (arrangement === 'horizontal')
    Object.assign(pulse, { x: right + random.nextFloat(30, 70), y: 100 - pulse.height });
  else
    Object.assign(pulse, {
      x: right - pulse.width - random.pickItem([0, random.nextFloat(0, 250)]),
      y: 100 + gap + 8,
    });
  return rows;
}
