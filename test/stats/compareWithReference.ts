import { deepStrictEqual } from 'node:assert';

import { Random } from '../../dev/demo/random';
import { applyChanges } from '../../src/db/applyChanges';
import { openDatabase } from '../../src/db/database';
import { queryStats } from '../../src/db/stats';
import { getPeriod, PERIOD_UNITS } from '../../src/domain/period';
import { createFakeServices } from '../fakes/createFakeServices';
import { createRandomShop, pickTime } from './randomShop';
import { computeReferenceStats } from './referenceStats';

const PERIODS_PER_UNIT = 8;

/** Compares Stats with the reference in this process's time zone, for each seed in the arguments. */
async function main(): Promise<void> {
  let comparedOrderCount = 0;
  for (const seed of process.argv.slice(2).map(Number)) {
    const random = new Random(seed);
    const shop = createRandomShop(random);
    const database = await openDatabase(createFakeServices());
    await database.write((transaction) => applyChanges(transaction, shop.changes));
    for (const unit of PERIOD_UNITS) {
      for (let index = 0; index < PERIODS_PER_UNIT; index += 1) {
        const time = pickTime(random);
        const { period, ...stats } = await database.read((reader) =>
          queryStats(reader, getPeriod(unit, time)),
        );
        deepStrictEqual(stats, computeReferenceStats(shop, unit, time));
        comparedOrderCount += stats.totals.orderCount;
      }
    }
    await database.close();
  }
  console.log(comparedOrderCount);
}

void main();
