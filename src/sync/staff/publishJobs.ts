import { deleteJob, postCommand, putJob } from '../../api/jobs/jobs.api';
import { CLOSED_JOB_RETENTION_DAYS, type JobPublication } from '../../api/jobs/jobs.types';
import type { StaffList } from '../../api/staff/staff.types';
import { applyChanges } from '../../db/applyChanges';
import type { Reader } from '../../db/database';
import { readHasPro } from '../../db/entitlement';
import { queryOrderDetail } from '../../db/orderDetail';
import { clearPending, queryPendingChanges } from '../../db/pendingChanges';
import {
  deletePublishedJob,
  queryAffectedOrderIds,
  queryServerStatus,
  saveServerStatus,
} from '../../db/publishedJobs';
import { queryEntities } from '../../db/records';
import { queryShop } from '../../db/shop';
import { STAFF_LIST_SETTING } from '../../db/staffState';
import { DAY_MS } from '../../domain/dates';
import { shouldSendStatus } from '../../domain/publishedStatus';
import type { ProgressStatus } from '../../domain/status';
import { buildPublication } from './buildPublication';
import { uploadPhoto } from './photoTransfers';
import { fetchStaffList } from './roster';
import { isPermanentError, type StaffLink } from './staffLink';

const BATCH_SIZE = 200;
/** The server deletes a closed job after this time, and a later publication would recreate it. */
const CLOSED_JOB_RETENTION_MS = CLOSED_JOB_RETENTION_DAYS * DAY_MS;

/** Publishes or withdraws each job that a pending change affects. Without Pro, the changes wait. */
export async function publishJobs(link: StaffLink): Promise<void> {
  const { database, services } = link;
  if (!(await database.read((reader) => readHasPro(reader, services.clock.getTime())))) return;

  for (;;) {
    const changes = await database.read((reader) =>
      queryPendingChanges(reader, 'staff', BATCH_SIZE),
    );
    if (changes.length === 0) return;
    const orderIds = await database.read((reader) => queryAffectedOrderIds(reader, changes));

    // Every job goes out before any photo, since uploads are slow.
    const serverPhotoIdsByOrder = new Map<string, string[]>();
    for (const orderId of orderIds) {
      const photoIds = await link.statusMutex.runExclusive(() => publishJob(link, orderId));
      if (photoIds) serverPhotoIdsByOrder.set(orderId, photoIds);
    }
    for (const [orderId, photoIds] of serverPhotoIdsByOrder) {
      await uploadOwnerPhotos(link, orderId, photoIds);
    }
    await link.write(async (transaction) => {
      await clearPending(transaction, changes);
      if (orderIds.length > 0) transaction.markChanged('staff');
    });
  }
}

/** Returns the ids of the photos that the server holds, or null when the job is not published. */
async function publishJob(link: StaffLink, orderId: string): Promise<string[] | null> {
  const now = link.services.clock.getTime();
  const staffList = (await link.readSetting(STAFF_LIST_SETTING)) ?? (await fetchStaffList(link));
  const publication = await link.database.read((reader) =>
    readPublication(reader, orderId, staffList, now),
  );
  try {
    if (publication) {
      const { status, photoIds } = await putJob(link.client, orderId, publication);
      await sendStatus(link, orderId, publication.status, status);
      return photoIds;
    }
  } catch (error) {
    // A refused job is withdrawn, so that nobody works from its outdated version.
    if (!isPermanentError(error)) throw error;
  }
  await deleteJob(link.client, orderId);
  await link.write((transaction) => deletePublishedJob(transaction, orderId));
  return null;
}

/** Returns null when the server should not hold the order. */
async function readPublication(
  reader: Reader,
  orderId: string,
  staffList: StaffList,
  now: number,
): Promise<JobPublication | null> {
  const detail = await queryOrderDetail(reader, orderId);
  const assigneeId = detail?.order.assigneeId;
  if (!detail || !assigneeId) return null;
  const closedAt = detail.order.cancelledAt ?? detail.order.deliveredAt;
  if (closedAt !== null && now - closedAt >= CLOSED_JOB_RETENTION_MS) return null;

  const member = staffList.members.find(({ id }) => id === assigneeId);
  const deletedPhotos = await queryEntities(
    reader,
    'photo',
    'WHERE order_id = ? AND deleted_at IS NOT NULL',
    [orderId],
  );
  return buildPublication({
    detail,
    assignee: { id: assigneeId, canSendInvoice: member?.canSendInvoice ?? false },
    bankAccount: (await queryShop(reader))?.bankAccount ?? null,
    deletedPhotoIds: deletedPhotos.map((photo) => photo.id),
  });
}

/** Sends the owner's status change, unless a staff member has taken the order further. */
async function sendStatus(
  link: StaffLink,
  orderId: string,
  localStatus: ProgressStatus,
  publishedStatus: ProgressStatus,
): Promise<void> {
  const knownStatus = await link.database.read((reader) => queryServerStatus(reader, orderId));
  if (knownStatus === localStatus) return;

  let currentStatus = publishedStatus;
  while (shouldSendStatus(localStatus, knownStatus, currentStatus)) {
    const outcome = await postCommand(link.client, orderId, {
      eventId: link.services.idGenerator.createId(),
      action: 'status_changed',
      expectedStatus: currentStatus,
      toStatus: localStatus,
      occurredAt: link.services.clock.getTime(),
    });
    if (outcome.result === 'applied' || outcome.reason !== 'status_conflict') break;
    currentStatus = outcome.status;
  }
  // The change is settled. If it lost, the event feed brings the staff member's status.
  await link.write((transaction) => saveServerStatus(transaction, orderId, localStatus));
}

async function uploadOwnerPhotos(
  link: StaffLink,
  orderId: string,
  serverPhotoIds: string[],
): Promise<void> {
  const photos = await link.database.read((reader) =>
    queryEntities(
      reader,
      'photo',
      'WHERE order_id = ? AND deleted_at IS NULL AND taken_by IS NULL',
      [orderId],
    ),
  );
  for (const { id, kind, createdAt } of photos.filter(
    (photo) => !serverPhotoIds.includes(photo.id),
  )) {
    const result = await uploadPhoto(link, { orderId, kind, photoId: id, occurredAt: createdAt });
    if ('rejection' in result) continue;
    await link.write((transaction) =>
      applyChanges(transaction, [{ type: 'photo', id, fields: result }], 'staff'),
    );
  }
}
