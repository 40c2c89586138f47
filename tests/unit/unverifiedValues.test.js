import { findUnverifiedValues } from '../../functions/chat/unverifiedValues';

const calculation = { checks: [{ ratio: '0.830', details: 'T3 · 1,287.4 kN of 1,551.1 kN', clause: 'AISC E3' }] };

test.each([
  ['a number of the calculation', 'T3 carries 1,287.4 kN.'],
  ['a number of the calculation in another format', 'The ratio is **0.83** at 1287.40 kN.'],
  ['a clause of the registry', 'See AISC 360-16 E3 and ACI 318-19 §22.6.5.2.'],
])('accepts %s', (_name, text) => {
  expect(findUnverifiedValues(text, calculation)).toEqual([]);
});

test.each([
  ['a computed number', 'The reserve is 1,551.1 − 1,287.4 = 263.7 kN.', ['263.7']],
  ['an unknown AISC clause, once', 'AISC Z9 applies. See Z9.', ['Z9']],
  ['an unknown ACI clause in Thai text', 'ตามACI 318-19 ข้อ22.7.4.1', ['22.7.4.1']],
  ['a number in Thai digits', 'รับได้ ๒๖๓.๗ kN', ['๒๖๓.๗']],
])('lists %s', (_name, text, expectedValues) => {
  expect(findUnverifiedValues(text, calculation)).toEqual(expectedValues);
});

test('lists a number in a reply without a calculation', () => {
  expect(findUnverifiedValues('It carries 1,287.4 kN.', null)).toEqual(['1,287.4']);
});
