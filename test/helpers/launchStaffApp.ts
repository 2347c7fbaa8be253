import { launchApp, type TestApp } from './launchApp';
import type { buildOrder } from './records';
import {
  giveJob,
  listShopRecords,
  openDevice,
  openOwner,
  server,
  signInOwner,
  type Device,
  type MemberOptions,
} from './staffShop';

/** Shows the phone of Linh, who holds order 1. The owner's phone runs without screens. */
export async function launchStaffApp(
  order?: Parameters<typeof buildOrder>[0],
  options?: MemberOptions,
): Promise<{ owner: Device; staff: TestApp; memberId: string }> {
  const owner = await openOwner(order);
  let memberId = '';
  const staff = await launchApp({
    serverUrl: server.url,
    prepare: async (app) => (memberId = await giveJob(owner, app, options)),
  });
  return { owner, staff, memberId };
}

/** Shows the phone of a signed-in Pro owner. `prepare` also gets a second phone without screens. */
export async function launchOwnerApp(
  prepare?: (owner: Device, staff: Device) => Promise<unknown>,
): Promise<{ owner: TestApp; staff: Device }> {
  const staff = await openDevice();
  const owner = await launchApp({
    serverUrl: server.url,
    changes: listShopRecords(),
    async prepare(app) {
      await signInOwner(app);
      await prepare?.(app, staff);
    },
  });
  return { owner, staff };
}
