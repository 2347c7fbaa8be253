import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { startDriveServer } from '../../dev/icloud/driveServer';
import type { Preview } from '../../dev/screenshots/preview';
import { buildCustomer, buildOrder } from '../helpers/records';
import { openTestPreview } from './helpers/openTestPreview';

let server: Server;

beforeAll(async () => {
  server = await startDriveServer(0);
});

afterAll(() => {
  server.close();
  server.closeAllConnections();
});

async function connectToDrive({ page }: Preview): Promise<void> {
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  await page.evaluate((value) => {
    window.posybook.services.cloudStorage.setServerUrl(value);
    window.posybook.services.billing.setPlan('yearly');
  }, url);
}

test('a second browser adopts the shop that the first one syncs', async () => {
  const first = await openTestPreview({ shop: 'emptyShop' });
  const changes = [buildCustomer(), buildOrder()];
  await first.page.evaluate((value) => window.posybook.writeChanges(value), changes);
  await connectToDrive(first);
  await first.openScreen('CloudSync');
  await first.tapControl('Sync with iCloud');
  await first.waitForText('Up to date');

  const second = await openTestPreview({ shop: 'freshInstall' });
  await connectToDrive(second);
  await second.tapControl('Open this shop');

  await second.waitForText('Nguyễn Thu Hà');
  expect([...first.errors, ...second.errors]).toEqual([]);
});
