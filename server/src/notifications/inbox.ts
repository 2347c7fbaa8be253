import type { Pool } from 'pg';

import type {
  InboxNotification,
  NotificationPage,
} from '../../../src/api/notifications/notifications.types';
import type { Language } from '../../../src/domain/language';
import { renderNotification } from '../../../src/domain/staffNotifications';
import { CHANGE_CHANNEL } from '../database/changeListener';
import { queryOptionalRow, queryRows, runTransaction, type Queryable } from '../database/pool';
import type { PushGateway } from './pushGateway';

const PAGE_SIZE = 200;

/** Stores each text in PostgreSQL, where the receiver's app polls for it. */
export function createInboxPushGateway(pool: Pool): PushGateway {
  return {
    async register({ userId, language }) {
      await pool.query('UPDATE users SET language = $2 WHERE id = $1', [userId, language]);
    },

    send: (userId, template, params) =>
      runTransaction(pool, async (transaction) => {
        // The row lock keeps cursors in commit order, as the shop's counter does for events.
        const receiver = await queryOptionalRow<{ cursor: number; language: Language }>(
          transaction,
          `UPDATE users SET notification_counter = notification_counter + 1 WHERE id = $1
           RETURNING notification_counter AS cursor, language, pg_notify($2, id::text)`,
          [userId, CHANGE_CHANNEL],
        );
        if (!receiver) return;
        const { notificationId, orderId, createdAt } = params;
        const text = renderNotification(template, params, receiver.language);
        await transaction.query(
          `INSERT INTO inbox_notifications (user_id, cursor, id, template, text, order_id, created_at)
           VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (id) DO NOTHING`,
          [userId, receiver.cursor, notificationId, template, text, orderId, createdAt],
        );
      }),
  };
}

/** A cursor beyond the user's counter belongs to another account, so reading restarts. */
export async function readNotificationPage(
  database: Queryable,
  userId: string,
  after: number,
): Promise<NotificationPage> {
  const rows = await queryRows<InboxNotification & { cursor: number }>(
    database,
    `SELECT cursor, id, template, text, order_id AS "orderId", created_at AS "createdAt"
     FROM inbox_notifications
     WHERE user_id = $1 AND cursor > (
       SELECT CASE WHEN $2::bigint > notification_counter THEN 0 ELSE $2 END FROM users WHERE id = $1
     )
     ORDER BY cursor LIMIT $3`,
    [userId, after, PAGE_SIZE],
  );
  return {
    notifications: rows.map(({ cursor, ...notification }) => notification),
    cursor: rows.at(-1)?.cursor ?? after,
    hasMore: rows.length === PAGE_SIZE,
  };
}
