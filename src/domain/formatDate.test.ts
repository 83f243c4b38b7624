import { formatAge, formatClockTime, formatDay } from './formatDate';

/** Without an offset, the text is local time. */
const parseTime = text => new Date(text).getTime();
const NOW_MS = parseTime('2027-01-11T16:20:00');

test.each([
  ['2027-01-11T16:19:30', 'just now'],
  ['2027-01-11T16:15:00', '5 min ago'],
  ['2027-01-11T00:05:00', '16 hr ago'],
  ['2027-01-10T23:55:00', 'yesterday'],
  ['2027-01-08T12:00:00', '8 Jan'],
  ['2026-12-31T12:00:00', '31 Dec 2026'],
  ['2027-01-20T12:00:00', '20 Jan'],
])('the age of %s is "%s"', (time, expectedText) => {
  expect(formatAge(parseTime(time), NOW_MS)).toBe(expectedText);
});

test.each([
  ['2027-01-11T00:00:00', 'Today'],
  ['2027-01-10T00:00:00', 'Yesterday'],
  ['2027-01-09T23:59:00', '9 Jan'],
])('the day of %s is "%s"', (time, expectedText) => {
  expect(formatDay(parseTime(time), NOW_MS)).toBe(expectedText);
});

test('a clock time has 24 hours', () => {
  expect(formatClockTime(NOW_MS)).toBe('16:20');
});
