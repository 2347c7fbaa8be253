import assert from 'node:assert/strict';

import { createShop } from '../../src/db/shop';
import { DAY_MS, MINUTE_MS } from '../../src/domain/dates';
import { discoverShop, enableSync } from '../../src/sync/icloud/membership';
import { runSync } from '../../src/sync/icloud/runSync';
import * as invariants from './invariants';
import * as system from './systemActions';
import * as user from './userActions';
import { createWorld, notePurgedOrders, queryIds, type World } from './world';

const STEP_COUNT = 120;
const MAX_SETTLING_ROUND_COUNT = 12;
const READ_FAULT_RATE = 0.15;
/** Longer than the retention plus the largest difference between two clocks. */
const FINAL_PURGE_DELAY_MS = 3 * 365 * DAY_MS;

const ACTION_WEIGHTS: [user.Action, number][] = [
  [user.addOrder, 4],
  [user.editOrder, 4],
  [user.addPayment, 4],
  [user.takePhoto, 3],
  [user.deleteLiveOrder, 4],
  [user.restoreDeletedOrder, 3],
  [user.mergeOrDeleteCustomer, 2],
  [system.syncDevice, 12],
  [system.interruptSync, 3],
  [system.purgeOrders, 4],
  [system.skipMonth, 1],
  [system.compactFiles, 1],
  [system.duplicateFile, 1],
  [system.saveBackup, 1],
  [system.restoreOldBackup, 1],
];
const ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) =>
  Array<user.Action>(weight).fill(action),
);

export interface SimulationCounts {
  orderCount: number;
  purgedOrderCount: number;
  /** Orders that one device purged and another's restore brought back. */
  revivedOrderCount: number;
}

/** Runs three devices through one seeded history. Throws when an invariant does not hold. */
export async function runSimulation(seed: number): Promise<SimulationCounts> {
  const world = await createWorld(seed);
  try {
    await joinDevices(world);
    await runRandomActions(world);
    return await checkInvariants(world);
  } finally {
    for (const device of world.devices) await device.database.close();
  }
}

/** In half of the histories the later devices join unaware of each other and clash over a letter. */
async function joinDevices(world: World): Promise<void> {
  const isConcurrent = world.random.nextBoolean(0.5);
  for (const [index, device] of world.devices.entries()) {
    if (index === 0) {
      const shop = { name: 'Tiệm Hoa Mộc Lan', phone: null, currency: 'VND', bankAccount: null };
      await device.database.write((transaction) => createShop(transaction, shop));
      await user.addOrder(world, device);
    }
    device.replica.transferFiles(1);
    await enableSync(device, await discoverShop(device));
    await runSync(device);
    if (index === 0 || !isConcurrent) device.replica.transferFiles(1);
  }
  // Devices that joined one after another need no further exchange to have distinct letters.
  if (isConcurrent) await settleDevices(world);
}

async function runRandomActions(world: World): Promise<void> {
  const { random, devices, drive } = world;
  drive.readFaultRate = READ_FAULT_RATE;
  for (let step = 0; step < STEP_COUNT; step += 1) {
    // Steps without elapsed time give equal versions.
    const elapsedMs = random.pickItem([0, 1, MINUTE_MS]);
    devices.forEach(({ clock }) => clock.advanceTime(elapsedMs));
    const device = random.pickItem(devices);
    await random.pickItem(ACTIONS)(world, device);
    await notePurgedOrders(device);
  }
  drive.readFaultRate = 0;
}

/** Delivers every file and syncs until a whole round writes nothing. */
async function settleDevices({ devices, drive }: World): Promise<void> {
  devices.forEach(({ replica }) => replica.transferFiles(1));
  for (let round = 0; round < MAX_SETTLING_ROUND_COUNT; round += 1) {
    const { changeCount } = drive;
    for (const device of devices) {
      device.replica.transferFiles(1);
      await runSync(device);
      device.replica.transferFiles(1);
    }
    if (drive.changeCount === changeCount) return;
  }
  assert.fail(`Devices still write files after ${MAX_SETTLING_ROUND_COUNT} rounds.`);
}

async function checkInvariants(world: World): Promise<SimulationCounts> {
  const { devices } = world;
  const heldIds = new Set((await Promise.all(devices.map(invariants.queryChildIds))).flat());
  await settleDevices(world);

  await invariants.assertLiveRecordsConverged(world);
  invariants.assertNumbersAreUnique(world);
  for (const device of devices) {
    await invariants.assertNoChildIsLost(world, device, heldIds);
    await invariants.assertPhotosAreReadable(device);
    await invariants.assertDeletionsHold(world, device);
    await invariants.assertOrdersAreConsistent(device);
  }

  for (const device of devices) {
    device.clock.advanceTime(FINAL_PURGE_DELAY_MS);
    await system.purgeOrders(world, device);
  }
  await invariants.assertConverged(world);

  const liveIds = await Promise.all(devices.map((device) => queryIds(device, 'orders')));
  const purgedIds = new Set(devices.flatMap((device) => [...device.purgedOrderIds]));
  return {
    orderCount: world.displayNumbers.length,
    purgedOrderCount: purgedIds.size,
    revivedOrderCount: [...new Set(liveIds.flat())].filter((id) => purgedIds.has(id)).length,
  };
}
