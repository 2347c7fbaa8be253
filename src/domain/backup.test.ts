import { isBackupPromptDue, type PromptFacts } from './backup';
import { DAY_MS } from './dates';

const NOW = 1000 * DAY_MS;
const DUE = { orderCount: 20, isSyncWorking: false, lastBackupAt: null, dismissedAt: null };

test.each<[string, Partial<PromptFacts>, boolean]>([
  ['20 orders and no backup', {}, true],
  ['19 orders', { orderCount: 19 }, false],
  ['working sync', { isSyncWorking: true }, false],
  ['a backup 13 days old', { lastBackupAt: NOW - 13 * DAY_MS }, false],
  ['a backup 14 days old', { lastBackupAt: NOW - 14 * DAY_MS }, true],
  ['a backup dated next year', { lastBackupAt: NOW + 365 * DAY_MS }, true],
  ['a dismissal 6 days ago', { dismissedAt: NOW - 6 * DAY_MS }, false],
  ['a dismissal 7 days ago', { dismissedAt: NOW - 7 * DAY_MS }, true],
])('whether the prompt is due with %s', (_title, facts, expected) => {
  expect(isBackupPromptDue({ ...DUE, ...facts }, NOW)).toBe(expected);
});
