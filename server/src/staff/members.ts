import type { PermissionsUpdate, StaffMember } from '../../../src/api/staff/staff.types';
import { createStaffRemovedError } from '../auth/access';
import { queryOptionalRow, queryRows, type Queryable } from '../database/pool';
import { ApiError } from '../http/errors';
import { withdrawMemberJobs } from '../jobs/jobRows';

const MEMBER_COLUMNS = `id, user_id AS "userId", display_name AS "displayName",
  can_start_delivery AS "canStartDelivery", can_send_invoice AS "canSendInvoice",
  is_active AS active`;

export function listMembers(database: Queryable, shopId: string): Promise<StaffMember[]> {
  return queryRows(
    database,
    `SELECT ${MEMBER_COLUMNS} FROM staff_members WHERE shop_id = $1 ORDER BY display_name, id`,
    [shopId],
  );
}

export function findActiveMember(
  database: Queryable,
  shopId: string,
  memberId: string | null,
): Promise<StaffMember | undefined> {
  return queryOptionalRow(
    database,
    `SELECT ${MEMBER_COLUMNS} FROM staff_members WHERE shop_id = $1 AND id = $2 AND is_active`,
    [shopId, memberId],
  );
}

/** Reads the calling member, who may have been removed since the request was authenticated. */
export async function requireActiveMember(
  database: Queryable,
  shopId: string,
  memberId: string,
): Promise<StaffMember> {
  const member = await findActiveMember(database, shopId, memberId);
  if (!member) throw createStaffRemovedError();
  return member;
}

export async function updatePermissions(
  transaction: Queryable,
  shopId: string,
  memberId: string,
  { canStartDelivery, canSendInvoice }: PermissionsUpdate,
): Promise<StaffMember> {
  const member = await queryOptionalRow<StaffMember>(
    transaction,
    `UPDATE staff_members SET can_start_delivery = coalesce($3, can_start_delivery),
       can_send_invoice = coalesce($4, can_send_invoice)
     WHERE shop_id = $1 AND id = $2 AND is_active RETURNING ${MEMBER_COLUMNS}`,
    [shopId, memberId, canStartDelivery, canSendInvoice],
  );
  if (!member) throw createStaffNotFoundError(memberId);
  if (!member.canSendInvoice) {
    await transaction.query(
      'UPDATE jobs SET invoice = NULL WHERE shop_id = $1 AND assignee_id = $2',
      [shopId, memberId],
    );
  }
  return member;
}

export async function deactivateMember(
  transaction: Queryable,
  shopId: string,
  memberId: string,
): Promise<void> {
  const { rowCount } = await transaction.query(
    'UPDATE staff_members SET is_active = false WHERE shop_id = $1 AND id = $2',
    [shopId, memberId],
  );
  if (rowCount === 0) throw createStaffNotFoundError(memberId);
  await withdrawMemberJobs(transaction, shopId, memberId);
}

export function createStaffNotFoundError(memberId: string): ApiError {
  return new ApiError('staff_not_found', `The shop has no active member with id ${memberId}.`);
}
