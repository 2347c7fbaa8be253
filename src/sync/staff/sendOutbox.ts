import { postCommand } from '../../api/jobs/jobs.api';
import type { Job, JobCommand } from '../../api/jobs/jobs.types';
import type { Transaction } from '../../db/database';
import { readSetting, writeSetting } from '../../db/deviceSettings';
import {
  deleteOutboxEntry,
  queryOutbox,
  rejectOutboxEntry,
  type OutboxEntry,
  type OutboxRejection,
  type PhotoChange,
} from '../../db/staffOutbox';
import { JOB_LIST_SETTING } from '../../db/staffState';
import { applyJobCommand } from './jobBoard';
import { uploadPhoto } from './photoTransfers';
import { isPermanentError, type StaffContext, type StaffLink } from './staffLink';

type SendResult = { updateJob: (job: Job) => Job } | { rejection: OutboxRejection };

/**
 * Sends the queue in order. A permanent rejection is recorded and the queue goes on. Any other
 * failure rejects and leaves the entry first in line, to be sent again under the same id.
 */
export async function sendOutbox(link: StaffLink): Promise<void> {
  for (;;) {
    const entries = await link.database.read(queryOutbox);
    const entry = entries.find(({ rejection }) => rejection === null);
    if (!entry) return;

    const { sequence, jobId, change } = entry;
    const result =
      change.action === 'photo_added'
        ? await sendPhoto(link, jobId, change)
        : await sendCommand(link, jobId, change);
    if ('rejection' in result) {
      await link.write((transaction) => rejectOutboxEntry(transaction, sequence, result.rejection));
      continue;
    }
    const isJobListed = await link.write(async (transaction) => {
      await deleteOutboxEntry(transaction, sequence);
      return updateStoredJob(transaction, jobId, result.updateJob);
    });
    if (!isJobListed) await deleteEntryPhoto(link, entry);
  }
}

export async function dismissRejection(context: StaffContext, entry: OutboxEntry): Promise<void> {
  await context.database.write((transaction) => deleteOutboxEntry(transaction, entry.sequence));
  await deleteEntryPhoto(context, entry);
}

async function sendCommand(
  link: StaffLink,
  jobId: string,
  command: JobCommand,
): Promise<SendResult> {
  try {
    const outcome = await postCommand(link.client, jobId, command);
    if (outcome.result === 'rejected') return { rejection: outcome.reason };
    return { updateJob: (job) => applyJobCommand(job, command) };
  } catch (error) {
    if (!isPermanentError(error)) throw error;
    return { rejection: error.code === 'job_not_found' ? 'job_not_found' : 'request_refused' };
  }
}

async function sendPhoto(
  link: StaffLink,
  jobId: string,
  { photoId, kind, occurredAt }: PhotoChange,
): Promise<SendResult> {
  const result = await uploadPhoto(link, { orderId: jobId, kind, photoId, occurredAt });
  if ('rejection' in result) return result;
  const memberId = (await link.readSetting(JOB_LIST_SETTING))?.member.id ?? null;
  const photo = {
    id: photoId,
    kind,
    remoteKey: result.remoteKey,
    takenBy: memberId,
    createdAt: occurredAt,
  };
  return {
    updateJob: (job) =>
      job.photos.some(({ id }) => id === photoId)
        ? job
        : { ...job, photos: [...job.photos, photo] },
  };
}

/** Shows a sent change until the next job list includes it. Returns whether the job is listed. */
async function updateStoredJob(
  transaction: Transaction,
  jobId: string,
  updateJob: (job: Job) => Job,
): Promise<boolean> {
  const jobList = await readSetting(transaction, JOB_LIST_SETTING);
  if (!jobList?.jobs.some((job) => job.id === jobId)) return false;
  const jobs = jobList.jobs.map((job) => (job.id === jobId ? updateJob(job) : job));
  await writeSetting(transaction, JOB_LIST_SETTING, {
    ...jobList,
    jobs,
    revision: jobList.revision + 1,
  });
  return true;
}

async function deleteEntryPhoto(
  { services }: StaffContext,
  { change }: OutboxEntry,
): Promise<void> {
  if (change.action === 'photo_added') await services.photoStorage.deletePhoto(change.photoId);
}
