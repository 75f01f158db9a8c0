import fc from 'fast-check';

import type { PressureField } from '@/domain/numberInput';
import { applyPressureTyping } from '@/domain/pressureTyping';

const BLANK = { systolic: '', diastolic: '', pulse: '' };
const FILLED = { systolic: '128', diastolic: '84', pulse: '72' };

function typeKeys(keys: string) {
  let texts = BLANK;
  let field: PressureField = 'systolic';
  for (const key of keys) {
    const typing = applyPressureTyping(texts, field, texts[field] + key);
    texts = { ...texts, ...typing.texts };
    field = typing.focusedField;
  }
  return Object.values(texts);
}

function pasteText(text: string) {
  return Object.values({ ...BLANK, ...applyPressureTyping(BLANK, 'systolic', text).texts });
}

describe.each([
  ['typing', typeKeys],
  ['pasting', pasteText],
])('%s', (_method, enterText) => {
  it.each([
    ['1288472', ['128', '84', '72']],
    ['9560', ['95', '60', '']],
    ['180110105', ['180', '110', '105']],
    ['128/84 72', ['128', '84', '72']],
    ['１２８８４', ['128', '84', '']],
    ['3008472', ['300', '84', '72']],
  ])('%s fills the fields with %j', (text, expectedTexts) => {
    expect(enterText(text)).toEqual(expectedTexts);
  });

  it('separates the digits of every valid reading', () => {
    const values = fc.tuple(
      fc.integer({ min: 60, max: 260 }),
      fc.integer({ min: 30, max: 160 }),
      fc.integer({ min: 30, max: 220 }),
    );
    fc.assert(
      fc.property(values, (numbers) => {
        expect(enterText(numbers.join(''))).toEqual(numbers.map(String));
      }),
      { seed: 1 },
    );
  });
});

it('keeps the focus while another digit could follow', () => {
  expect(applyPressureTyping(BLANK, 'systolic', '12').focusedField).toBe('systolic');
});

it('keeps the focus when a value is corrected in a filled form', () => {
  expect(applyPressureTyping({ ...FILLED, systolic: '13' }, 'systolic', '132')).toEqual({
    texts: { systolic: '132' },
    focusedField: 'systolic',
  });
});

it('keeps the focus when a digit is deleted', () => {
  expect(applyPressureTyping({ ...BLANK, systolic: '1285' }, 'systolic', '128').focusedField).toBe(
    'systolic',
  );
});

it('does not replace the next value with one stray digit', () => {
  expect(applyPressureTyping(FILLED, 'systolic', '1285').texts).toEqual({ systolic: '1285' });
});

it('does not split a decimal number', () => {
  expect(pasteText('95.5')).toEqual(['95.5', '', '']);
});
