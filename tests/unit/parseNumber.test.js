import { parseNumber } from '../../utils/parseNumber';

test.each([
  ['12.5', 12.5],
  ['.5', 0.5],
  ['12.', 12],
  ['1,200', 1200],
  ['1,200,000.25', 1200000.25],
  ['๑๒.๕', 12.5],
  [' 7\u00A0', 7],
  ['−3', -3],
])('%j is %d', (text, value) => {
  expect(parseNumber(text)).toEqual({ value });
});

test.each([
  ['', 'required'],
  ['  ', 'required'],
  ['12,5', 'ambiguousComma'],
  ['0,500', 'ambiguousComma'],
  ['1.200,5', 'ambiguousComma'],
  ['1 2', 'notANumber'],
  ['1e3', 'notANumber'],
  ['0x10', 'notANumber'],
  ['10²', 'notANumber'],
  ['.', 'notANumber'],
])('%j is refused as %s', (text, error) => {
  expect(parseNumber(text)).toEqual({ error });
});
