import { parseArgs } from 'node:util';

import { runSimulation } from './runSimulation';

/** Usage: `npm run simulate:sync -- [--first N] [--count N]`. */
async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      first: { type: 'string', default: '1' },
      count: { type: 'string', default: '2000' },
    },
  });
  if (![values.first, values.count].every((value) => /^\d+$/.test(value))) {
    throw new Error('--first and --count must be non-negative integers.');
  }
  const firstSeed = Number(values.first);
  const seedCount = Number(values.count);

  const totals = { failedSeedCount: 0, orderCount: 0, purgedOrderCount: 0, revivedOrderCount: 0 };
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    try {
      const counts = await runSimulation(seed);
      totals.orderCount += counts.orderCount;
      totals.purgedOrderCount += counts.purgedOrderCount;
      totals.revivedOrderCount += counts.revivedOrderCount;
    } catch (error) {
      totals.failedSeedCount += 1;
      console.error(`Seed ${seed} failed:`, (error as Error).stack);
    }
    if (seed % 100 === 0) console.log(`Reached seed ${seed}.`);
  }
  console.log({ seedCount, ...totals });
  if (totals.failedSeedCount > 0) process.exitCode = 1;
}

main().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
