import { buildDraft } from '../../../test/helpers/orderDrafts';
import { getDayStart } from '../dates';
import { resumeDraft } from './draft';
import { listCommonTimes, moveToDay, suggestDueTime, suggestDueTimeOnDay } from './dueTime';

function parseTime(dayAndTime: string): number {
  return Date.parse(`2027-03-${dayAndTime}:00+07:00`);
}

test.each([
  ['08T05:00', '08T09:00'],
  ['08T09:41', '08T12:00'],
  ['08T10:00', '08T12:00'],
  ['08T18:01', '09T09:00'],
  ['08T23:30', '09T09:00'],
])('at %s the suggested time is %s', (now, expected) => {
  expect(suggestDueTime(parseTime(now))).toBe(parseTime(expected));
});

test('an order started from today late in the evening stays on today', () => {
  const now = parseTime('08T23:30');
  expect(suggestDueTimeOnDay(getDayStart(now), now)).toBe(parseTime('08T23:59'));
});

test('choosing another day keeps the clock time', () => {
  expect(moveToDay(parseTime('08T10:30'), parseTime('09T00:00'))).toBe(parseTime('09T10:30'));
});

test('common times that have passed are not offered', () => {
  const now = parseTime('08T18:30');
  expect(listCommonTimes(now, now)).toEqual([parseTime('08T19:00'), parseTime('08T20:00')]);
});

test('a resumed draft gets a new suggestion before its Delivery step', () => {
  const draft = buildDraft({ step: 'product', dueAt: parseTime('07T12:00') });
  expect(resumeDraft(draft, parseTime('08T10:00')).dueAt).toBe(parseTime('08T12:00'));
});

test('a resumed draft keeps a suggestion that the user has passed', () => {
  const draft = buildDraft({ step: 'payment', dueAt: parseTime('07T12:00') });
  expect(resumeDraft(draft, parseTime('08T10:00')).dueAt).toBe(parseTime('07T12:00'));
});
