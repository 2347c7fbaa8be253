import { getJobList } from '../../api/jobs/jobs.api';
import type { JobList } from '../../api/jobs/jobs.types';
import type { JobPhoto } from '../../api/photos/photos.types';
import { readSetting, writeSetting } from '../../db/deviceSettings';
import { queuePhotoDownloads } from '../../db/staffPhotoDownloads';
import { JOB_LIST_SETTING } from '../../db/staffState';
import type { PollOptions } from './fetchEvents';
import { setSessionStatus, type StaffLink } from './staffLink';

/** Replaces the stored job list, queues its new photos and deletes those that left it. */
export async function fetchJobs(link: StaffLink, options: PollOptions): Promise<void> {
  const storedList = await link.readSetting(JOB_LIST_SETTING);
  const canWait = storedList !== null && link.session.status === 'active';
  const jobList = await getJobList(link.client, {
    ...options,
    after: storedList?.cursor ?? 0,
    waitSeconds: canWait ? options.waitSeconds : 0,
  });

  const unusedPhotos = await link.write(async (transaction) => {
    await setSessionStatus(transaction, 'active');
    const currentList = await readSetting(transaction, JOB_LIST_SETTING);
    const revision = currentList?.revision ?? 0;
    // The reply may predate an outcome that arrived meanwhile. The next request replaces it.
    if (revision !== (storedList?.revision ?? 0)) return [];

    const newList = { ...jobList, revision };
    if (JSON.stringify(newList) === JSON.stringify(currentList)) return [];
    await writeSetting(transaction, JOB_LIST_SETTING, newList);
    await queuePhotoDownloads(transaction, subtractPhotos(jobList, currentList));
    return subtractPhotos(currentList, jobList);
  });
  for (const { id } of unusedPhotos) await link.services.photoStorage.deletePhoto(id);
}

function subtractPhotos(jobList: JobList | null, otherList: JobList | null): JobPhoto[] {
  const otherIds = new Set(otherList?.jobs.flatMap((job) => job.photos.map((photo) => photo.id)));
  return (jobList?.jobs ?? [])
    .flatMap((job) => job.photos)
    .filter((photo) => !otherIds.has(photo.id));
}
