import { buildCustomer, buildOrder, buildPayment, buildShop } from '../../../test/helpers/records';
import { joinSync, openProDevice } from '../../../test/helpers/sync';
import { restoreOrder } from '../../db/orderLifecycle';
import { MAX_RECORDS_PER_FILE, parseJson } from '../recordFile';
import type { SyncFile } from './syncFormat';

describe('a restored order whose payments span several files', () => {
  let files: SyncFile[];

  beforeAll(async () => {
    const payments = Array.from({ length: 2 * MAX_RECORDS_PER_FILE }, () => buildPayment());
    const order = buildOrder({ deletedAt: 1 });
    const device = await openProDevice([buildShop(), buildCustomer(), order, ...payments]);
    await device.database.write((transaction) => restoreOrder(transaction, order.id));
    await joinSync(device);
    files = [...device.services.cloudStorage.files.values()].map(parseJson) as SyncFile[];
  });

  test('is in each of them', () => {
    const orderCounts = files.map(
      ({ records }) => records.filter(({ type }) => type === 'order').length,
    );

    expect(orderCounts).toEqual([1, 1, 1]);
  });

  test('takes none of them over the record limit', () => {
    const recordCounts = files.map(({ records }) => records.length);

    expect(Math.max(...recordCounts)).toBe(MAX_RECORDS_PER_FILE);
  });
});
