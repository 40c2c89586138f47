import { createFileName } from '../../utils/fileName';

test.each([
  ['A/B: "ทดสอบ"', 'A B ทดสอบ.pdf'],
  ['<script>', 'script.pdf'],
  ['../house #1 (50%)', 'house 1 (50 ).pdf'],
  ['???', 'SaoEk.pdf'],
])('%s is saved as %s', (title, expected) => {
  expect(createFileName(title, 'pdf')).toBe(expected);
});

test('a long name stays within 255 bytes', () => {
  expect(Buffer.byteLength(createFileName('🏠'.repeat(80), 'pdf'))).toBeLessThanOrEqual(255);
});
