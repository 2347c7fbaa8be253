import type { PollRequest } from '../../api/client';
import { getEventPage } from '../../api/jobs/jobs.api';
import type { JobActivity, JobEvent } from '../../api/jobs/jobs.types';
import { createActivityChange } from '../../db/activity';
import { applyChanges } from '../../db/applyChanges';
import type { Transaction } from '../../db/database';
import { deferEvent, queryHasReadyEvents, takeReadyEvents } from '../../db/deferredStaffEvents';
import { readSetting, writeSetting } from '../../db/deviceSettings';
import { createStatusChange } from '../../db/orderLifecycle';
import { queryServerStatus, saveServerStatus } from '../../db/publishedJobs';
import { findEntity } from '../../db/records';
import { queuePhotoDownloads } from '../../db/staffPhotoDownloads';
import { EVENT_CURSOR_SETTING } from '../../db/staffState';
import type { Order } from '../../domain/order';
import { followStatusEvent } from '../../domain/publishedStatus';
import type { LocalChange } from '../../domain/records';
import type { StaffLink } from './staffLink';

export type PollOptions = Omit<PollRequest, 'after'>;

/** Writes staff events into their orders. Each page and its cursor commit together. */
export async function fetchEvents(link: StaffLink, options: PollOptions): Promise<void> {
  for (;;) {
    const after = await link.readSetting(EVENT_CURSOR_SETTING);
    const { events, cursor, hasMore } = await getEventPage(link.client, { ...options, after });
    if (cursor === after && !(await link.database.read(queryHasReadyEvents))) return;
    await link.statusMutex.runExclusive(() =>
      link.write(async (transaction) => {
        // A background run may have applied the same page meanwhile.
        if ((await readSetting(transaction, EVENT_CURSOR_SETTING)) !== after) return;
        const readyEvents = await takeReadyEvents(transaction);
        for (const event of [...readyEvents, ...events]) await applyEvent(transaction, event);
        await writeSetting(transaction, EVENT_CURSOR_SETTING, cursor);
      }),
    );
    if (!hasMore) return;
  }
}

async function applyEvent(transaction: Transaction, event: JobEvent): Promise<void> {
  const order = await findEntity(transaction, 'order', event.orderId);
  if (!order) return deferEvent(transaction, event);
  // The owner's own commands are in the log already. So is an event that another device fetched.
  const isNew =
    event.actorId !== null && !(await findEntity(transaction, 'activityEvent', event.id));

  const { activity } = event;
  if (activity.action === 'status_changed') {
    await followStatus(transaction, order, { ...event, activity }, isNew);
  }
  if (activity.action === 'photo_added') await queuePhotoDownloads(transaction, [activity.photo]);
  if (isNew) await applyChanges(transaction, listNewRecords(transaction, event), 'staff');
}

async function followStatus(
  transaction: Transaction,
  order: Order,
  event: JobEvent & { activity: Extract<JobActivity, { action: 'status_changed' }> },
  isNew: boolean,
): Promise<void> {
  const { fromStatus, toStatus } = event.activity;
  const knownStatus = await queryServerStatus(transaction, order.id);
  if (knownStatus === null && !isNew) return;

  const { localStatus, serverStatus } = followStatusEvent(
    { localStatus: order.status, serverStatus: knownStatus ?? fromStatus },
    { fromStatus, toStatus, isByStaff: event.actorId !== null },
  );
  if (knownStatus !== null) await saveServerStatus(transaction, order.id, serverStatus);
  if (localStatus === order.status) return;
  await applyChanges(
    transaction,
    [createStatusChange(order.id, localStatus, event.occurredAt)],
    'staff',
  );
}

function listNewRecords(transaction: Transaction, event: JobEvent): LocalChange[] {
  const { id, orderId, actorId, actorName, activity, occurredAt } = event;
  const origin = { id, actorId, actorName, at: occurredAt };
  if (activity.action !== 'photo_added') {
    return [createActivityChange(transaction, orderId, activity, origin)];
  }
  const { id: photoId, ...photo } = activity.photo;
  return [
    { type: 'photo', id: photoId, fields: { ...photo, orderId, deletedAt: null } },
    createActivityChange(
      transaction,
      orderId,
      { action: 'photo_added', photoKind: photo.kind },
      origin,
    ),
  ];
}
