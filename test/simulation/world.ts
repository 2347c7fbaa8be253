import { Random } from '../../dev/demo/random';
import { DAY_MS } from '../../src/domain/dates';
import { createFakeClock, type FakeClock } from '../fakes/device';
import { createNodeSqlDriver, type NodeSqlDriver } from '../fakes/nodeSqlDriver';
import { SimulatedDrive, type DriveReplica } from './simulatedDrive';
import { openSyncDevice, type SyncDevice } from './syncDevice';

const START_TIME = Date.parse('2027-10-18T09:41:00+07:00');
const DEVICE_COUNT = 3;
const CLOCK_OFFSETS_MS = [0, 0, 365 * DAY_MS, -365 * DAY_MS];

export interface SimulatedDevice extends SyncDevice {
  clock: FakeClock;
  replica: DriveReplica;
  sqlDriver: NodeSqlDriver;
  /** Orders that this device has held a tombstone for at any time. */
  purgedOrderIds: Set<string>;
}

export interface ChildRecord {
  id: string;
  orderId: string;
  creator: SimulatedDevice;
}

/** The devices, and a log of what their users did, which the invariants are checked against. */
export interface World {
  random: Random;
  drive: SimulatedDrive;
  devices: SimulatedDevice[];
  backups: Uint8Array[];
  skippedMonthCount: number;
  displayNumbers: string[];
  /** Every payment and photo that a user added. */
  childRecords: ChildRecord[];
  deletionEdits: { orderId: string; isDeleted: boolean; version: number }[];
}

export async function createWorld(seed: number): Promise<World> {
  const random = new Random(seed);
  const drive = new SimulatedDrive(random);
  const devices: SimulatedDevice[] = [];
  while (devices.length < DEVICE_COUNT) {
    const clock = createFakeClock(START_TIME + random.pickItem(CLOCK_OFFSETS_MS));
    const sqlDriver = createNodeSqlDriver();
    const replica = drive.createReplica();
    const idGenerator = { createId: () => random.nextUuid() };
    const device = await openSyncDevice({ clock, sqlDriver, idGenerator }, replica);
    devices.push({ ...device, clock, replica, sqlDriver, purgedOrderIds: new Set() });
  }
  return {
    random,
    drive,
    devices,
    backups: [],
    skippedMonthCount: 0,
    displayNumbers: [],
    childRecords: [],
    deletionEdits: [],
  };
}

/** Returns the ids that `SELECT id FROM <clause>` finds on `device`. */
export async function queryIds(device: SimulatedDevice, clause: string): Promise<string[]> {
  const rows = await device.database.read((reader) =>
    reader.query<{ id: string }>(`SELECT id FROM ${clause}`),
  );
  return rows.map((row) => row.id);
}

export async function notePurgedOrders(device: SimulatedDevice): Promise<void> {
  for (const id of await queryIds(device, 'order_tombstones')) device.purgedOrderIds.add(id);
}
