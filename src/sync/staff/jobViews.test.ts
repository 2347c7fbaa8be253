import { TEST_TIME } from '../../../test/fakes/createFakeServices';
import { DAY_MS, getDayStart } from '../../domain/dates';
import type { BoardJob } from './jobBoard';
import { groupJobs } from './jobViews';

function buildJob(id: string, dayOffset: number, overrides: Partial<BoardJob> = {}): BoardJob {
  const details = { dueAt: TEST_TIME + dayOffset * DAY_MS };
  return { id, status: 'new', isCancelled: false, details, ...overrides } as BoardJob;
}

test('open jobs are grouped by day, after the overdue ones and before the closed ones', () => {
  const jobs = [
    buildJob('overdue', -2),
    buildJob('delivered', -1, { status: 'delivered' }),
    buildJob('today', 0),
    buildJob('cancelled', 0, { isCancelled: true }),
    buildJob('tomorrow', 1),
  ];

  const sections = groupJobs(jobs, getDayStart(TEST_TIME));

  expect(sections.map((section) => [section.key, section.jobs.map((job) => job.id)])).toEqual([
    ['late', ['overdue']],
    [getDayStart(TEST_TIME), ['today']],
    [getDayStart(TEST_TIME, 1), ['tomorrow']],
    ['closed', ['cancelled', 'delivered']],
  ]);
});
