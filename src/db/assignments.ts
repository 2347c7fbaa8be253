import type { StaffList, StaffMember } from '../api/staff/staff.types';
import { createActivityChange } from './activity';
import { applyChanges } from './applyChanges';
import type { Reader, Transaction } from './database';
import { readSetting } from './deviceSettings';
import { IS_OPEN_ORDER, JSON_LIST, queryOneRow } from './sql';
import { STAFF_LIST_SETTING } from './staffState';

export const IS_OPEN_JOB = `orders.assignee_id IS NOT NULL AND ${IS_OPEN_ORDER}`;

export interface Assignment {
  orderIds: readonly string[];
  /** Null leaves the orders with the owner. */
  assignee: Pick<StaffMember, 'id' | 'displayName'> | null;
}

export interface RosterMember extends StaffMember {
  openJobCount: number;
}

export interface StaffRoster extends StaffList {
  members: RosterMember[];
}

/** Assigns the open orders among `orderIds`, and returns how many of them changed. */
export async function assignOrders(
  transaction: Transaction,
  { orderIds, assignee }: Assignment,
): Promise<number> {
  const assigneeId = assignee?.id ?? null;
  const orders = await transaction.query<{ id: string }>(
    `SELECT id FROM orders WHERE id IN ${JSON_LIST} AND ${IS_OPEN_ORDER} AND assignee_id IS NOT ?`,
    [JSON.stringify(orderIds), assigneeId],
  );
  await applyChanges(
    transaction,
    orders.flatMap(({ id }) => [
      { type: 'order', id, fields: { assigneeId } },
      createActivityChange(transaction, id, {
        action: 'assigned',
        assigneeName: assignee?.displayName ?? null,
      }),
    ]),
  );
  return orders.length;
}

/** The open orders that are assigned to `memberId`, or to anyone when it is omitted. */
export function queryOpenJobs(reader: Reader, memberId?: string): Promise<{ id: string }[]> {
  return reader.query<{ id: string }>(
    `SELECT id FROM orders WHERE ${IS_OPEN_JOB} AND assignee_id = coalesce(?, assignee_id)`,
    [memberId ?? null],
  );
}

/** Returns null until the staff list has been fetched. */
export async function queryStaffRoster(reader: Reader): Promise<StaffRoster | null> {
  const staffList = await readSetting(reader, STAFF_LIST_SETTING);
  if (!staffList) return null;
  const rows = await reader.query<{ memberId: string; jobCount: number }>(
    `SELECT assignee_id AS memberId, count(*) AS jobCount FROM orders
     WHERE ${IS_OPEN_JOB} GROUP BY assignee_id`,
  );
  const jobCounts = new Map(rows.map((row) => [row.memberId, row.jobCount]));
  const members = staffList.members.map((member) => ({
    ...member,
    openJobCount: jobCounts.get(member.id) ?? 0,
  }));
  return { ...staffList, members };
}

type PublicationState = 'pending' | 'published' | 'unpublished';

export async function queryPublicationState(
  reader: Reader,
  orderId: string,
): Promise<PublicationState> {
  const { state } = await queryOneRow<{ state: PublicationState }>(
    reader,
    `SELECT CASE
       WHEN EXISTS (SELECT 1 FROM pending_changes
                    WHERE transport = 'staff' AND record_type = 'order' AND record_id = ?) THEN 'pending'
       WHEN EXISTS (SELECT 1 FROM published_jobs WHERE order_id = ?) THEN 'published'
       ELSE 'unpublished' END AS state`,
    [orderId, orderId],
  );
  return state;
}
