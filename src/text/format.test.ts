import { formatByteCount, formatDayAndTime, formatSigned, formatTimer } from './format';

it.each([
  [-400, '0:00'],
  [59_600, '1:00'],
  [115_200, '1:55'],
])('formats %d ms as the timer %s', (durationMs, expected) => {
  expect(formatTimer(durationMs)).toBe(expected);
});

it.each([
  [12.2, '+12'],
  [-38, '-38'],
  [-0.3, '0'],
  [null, '–'],
])('formats the offset %s as %s', (value, expected) => {
  expect(formatSigned(value)).toBe(expected);
});

it.each([
  [0, '0 KB'],
  [640_000, '640 KB'],
  [999_900, '1.0 MB'],
  [86_400_000, '86.4 MB'],
  [2_500_000_000, '2.5 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

it.each([
  ['2027-01-08T00:05', 'Today, 00:05'],
  ['2027-01-07T23:59', 'Yesterday, 23:59'],
  ['2027-01-05T09:32', '5 January, 09:32'],
  ['2026-12-31T18:20', '31 December 2026, 18:20'],
])('formats the local time %s as "%s" on 8 January 2027', (localTime, expected) => {
  expect(formatDayAndTime(Date.parse(localTime), Date.parse('2027-01-08T09:41'))).toBe(expected);
});
