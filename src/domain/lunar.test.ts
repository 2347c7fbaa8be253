import { DAY_MS } from './dates';
import { findLunarDate } from './lunar';
import { findPeakDay } from './peakDays';

const FESTIVAL_DATES = [
  ['2025-01-22', '2025-01-29', '2025-09-06'],
  ['2026-02-10', '2026-02-17', '2026-08-27'],
  ['2027-01-30', '2027-02-06', '2027-08-16'],
  ['2028-01-19', '2028-01-26', '2028-09-03'],
  ['2029-02-06', '2029-02-13', '2029-08-24'],
  ['2030-01-26', '2030-02-02', '2030-08-13'],
  ['2031-01-16', '2031-01-23', '2031-09-01'],
  ['2032-02-04', '2032-02-11', '2032-08-20'],
  ['2033-01-23', '2033-01-31', '2033-08-09'],
  ['2034-02-11', '2034-02-19', '2034-08-28'],
  ['2035-01-31', '2035-02-08', '2035-08-18'],
];

function getDayNumber(date) {
  return Date.parse(date) / DAY_MS;
}

test.each(FESTIVAL_DATES)('Ông Táo is on %s, Tết on %s and Vu Lan on %s', (...dates) => {
  expect(dates.map((date) => findLunarDate(getDayNumber(date)))).toEqual([
    { day: 23, month: 12, isLeapMonth: false },
    { day: 1, month: 1, isLeapMonth: false },
    { day: 15, month: 7, isLeapMonth: false },
  ]);
});

test('a leap month repeats the previous month’s number', () => {
  expect(findLunarDate(getDayNumber('2025-07-25'))).toEqual({
    day: 1,
    month: 6,
    isLeapMonth: true,
  });
});

test('each year ends on the eve of the next Tết', () => {
  const eves = FESTIVAL_DATES.map(([, tetDate]) => findLunarDate(getDayNumber(tetDate) - 1));
  expect(eves.filter((eve) => eve?.month !== 12 || eve.day < 29)).toEqual([]);
});

test.each(['2024-02-09', '2036-06-01'])('%s is outside the table and has no lunar date', (date) => {
  expect(findLunarDate(getDayNumber(date))).toBeNull();
});

test.each([
  ['2027-03-08', { occasion: 'womensDay', daysUntil: 0 }],
  ['2027-03-06', { occasion: 'womensDay', daysUntil: 2 }],
  ['2027-03-05', null],
  ['2027-05-09', { occasion: 'mothersDay', daysUntil: 0 }],
  ['2027-01-30', { occasion: 'kitchenGods', daysUntil: 0 }],
  ['2027-01-31', { occasion: 'tet', daysUntil: 6 }],
  ['2027-02-06', { occasion: 'tet', daysUntil: 0 }],
])('the peak day of %s is %j', (date, expectedPeakDay) => {
  expect(findPeakDay(getDayNumber(date))).toEqual(expectedPeakDay);
});
