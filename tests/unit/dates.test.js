import { formatDate } from '../../utils/dates';

test.each([
  ['th', '8 ม.ค. 2570'],
  ['en', '8 Jan 2027'],
])('a date in %s reads %s', (language, expected) => {
  expect(formatDate(new Date(2027, 0, 8).getTime(), language)).toBe(expected);
});
