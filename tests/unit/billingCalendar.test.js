import { addMonths, countWholeMonths } from '../../functions/plans/calendar';

const parseBangkokTime = (text) => Date.parse(`${text}+07:00`);

test.each([
  ['2027-01-31T01:00', 1, '2027-02-28T01:00'],
  ['2027-01-31T01:00', 2, '2027-03-31T01:00'],
  ['2027-01-31T01:00', 3, '2027-04-30T01:00'],
  ['2027-12-31T23:59', 2, '2028-02-29T23:59'],
  ['2028-02-29T12:00', 12, '2029-02-28T12:00'],
])('%s plus %i months is %s', (start, monthCount, expected) => {
  expect(addMonths(parseBangkokTime(start), monthCount)).toBe(parseBangkokTime(expected));
});

test('a month is whole at the instant of its anniversary', () => {
  const startTime = parseBangkokTime('2027-01-31T10:00');
  const anniversary = parseBangkokTime('2027-03-31T10:00');
  expect([countWholeMonths(startTime, anniversary - 1), countWholeMonths(startTime, anniversary)]).toEqual([1, 2]);
});
