import { getNotificationPage } from '../../api/notifications/notifications.api';
import type { InboxNotification } from '../../api/notifications/notifications.types';
import { readIsAppLockOn } from '../../db/appLock';
import { writeSetting } from '../../db/deviceSettings';
import { insertStaffNotifications } from '../../db/staffNotifications';
import { NOTIFICATION_CURSOR_SETTING } from '../../db/staffState';
import type { NavigationTarget } from '../../domain/notification';
import type { StaffSession } from '../../domain/staffSession';
import type { PollOptions } from './fetchEvents';
import { fetchStaffList } from './roster';
import type { StaffLink } from './staffLink';

/** After hours offline, the older notifications appear only in the activity list. */
const MAX_PRESENTED_COUNT = 10;
const ROSTER_TEMPLATES = ['staff_joined', 'staff_left'];

/** Stores new notifications for the activity list, and shows each of them once. */
export async function fetchNotifications(link: StaffLink, options: PollOptions): Promise<void> {
  const storedCursor = await link.readSetting(NOTIFICATION_CURSOR_SETTING);
  // What was sent before this sign-in is listed, but not shown as a notification.
  const isBacklog = storedCursor === null;
  const poll = {
    ...options,
    after: storedCursor ?? 0,
    waitSeconds: isBacklog ? 0 : options.waitSeconds,
  };

  let page = await getNotificationPage(link.client, poll);
  if (page.cursor === storedCursor) return;
  const notifications = [...page.notifications];
  while (page.hasMore) {
    page = await getNotificationPage(link.client, { ...poll, after: page.cursor });
    notifications.push(...page.notifications);
  }

  const hasRosterChanged = notifications.some(({ template }) =>
    ROSTER_TEMPLATES.includes(template),
  );
  if (hasRosterChanged && link.session.role === 'owner') await fetchStaffList(link);

  const { cursor } = page;
  const newNotifications = await link.write(async (transaction) => {
    await writeSetting(transaction, NOTIFICATION_CURSOR_SETTING, cursor);
    return insertStaffNotifications(transaction, notifications);
  });
  if (!isBacklog) await presentNotifications(link, newNotifications.slice(-MAX_PRESENTED_COUNT));
}

async function presentNotifications(
  { database, i18n, services, session }: StaffLink,
  notifications: readonly InboxNotification[],
): Promise<void> {
  const isAppLockOn = await database.read(readIsAppLockOn);
  for (const { id, text, orderId } of notifications) {
    await services.notificationScheduler.present({
      id: `staff:${id}`,
      channel: 'staff',
      title: i18n.t(session.role === 'owner' ? 'staff.title' : 'staff.jobs.title'),
      body: isAppLockOn ? i18n.t('staff.activity.lockedNotification') : text,
      target: getTarget(session, orderId),
    });
  }
}

function getTarget({ role }: StaffSession, orderId: string | null): NavigationTarget {
  if (orderId === null) return { type: 'home' };
  return role === 'owner' ? { type: 'order', orderId } : { type: 'job', jobId: orderId };
}
