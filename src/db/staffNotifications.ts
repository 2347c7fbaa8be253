import type { InboxNotification } from '../api/notifications/notifications.types';
import type { Reader, Transaction } from './database';
import { insertRows, JSON_LIST, queryOneRow } from './sql';

const MAX_NOTIFICATION_COUNT = 500;

interface StoredNotification extends InboxNotification {
  isRead: boolean;
}

/** Newest first. */
export async function queryStaffNotifications(reader: Reader): Promise<StoredNotification[]> {
  const rows = await reader.query<InboxNotification & { isRead: number }>(
    `SELECT id, template, text, order_id AS orderId, created_at AS createdAt, is_read AS isRead
     FROM staff_notifications ORDER BY sequence DESC`,
  );
  return rows.map((row) => ({ ...row, isRead: row.isRead === 1 }));
}

export async function countUnreadNotifications(reader: Reader): Promise<number> {
  const { rowCount } = await queryOneRow<{ rowCount: number }>(
    reader,
    'SELECT count(*) AS rowCount FROM staff_notifications WHERE is_read = 0',
  );
  return rowCount;
}

/** Returns the notifications whose id was not stored yet. */
export async function insertStaffNotifications(
  transaction: Transaction,
  notifications: readonly InboxNotification[],
): Promise<InboxNotification[]> {
  const storedRows = await transaction.query<{ id: string }>(
    `SELECT id FROM staff_notifications WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(notifications.map(({ id }) => id))],
  );
  const storedIds = new Set(storedRows.map(({ id }) => id));
  const newNotifications = notifications.filter(({ id }) => !storedIds.has(id));
  if (newNotifications.length === 0) return [];

  await insertRows(
    transaction,
    'staff_notifications',
    ['id', 'template', 'text', 'order_id', 'created_at'],
    newNotifications.map((row) => [row.id, row.template, row.text, row.orderId, row.createdAt]),
  );
  await transaction.run(
    'DELETE FROM staff_notifications WHERE sequence <= (SELECT max(sequence) FROM staff_notifications) - ?',
    [MAX_NOTIFICATION_COUNT],
  );
  transaction.markChanged('staff');
  return newNotifications;
}

export async function markNotificationsRead(transaction: Transaction): Promise<void> {
  await transaction.run('UPDATE staff_notifications SET is_read = 1 WHERE is_read = 0');
  transaction.markChanged('staff');
}
