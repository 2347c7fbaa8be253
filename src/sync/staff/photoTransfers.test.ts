import { addJobPhoto, openTeam, syncDevices } from '../../../test/helpers/staffShop';
import { joinSync } from '../../../test/helpers/sync';
import { runSync } from '../icloud/runSync';
import { getCloudPhotoPath } from '../icloud/syncFormat';
import { fetchEvents } from './fetchEvents';
import { downloadPhotos } from './photoTransfers';
import { runWithLink } from './staffLink';

test('a staff photo reaches iCloud when its file arrives after its record was exported', async () => {
  const { owner, staff } = await openTeam();
  await joinSync(owner);
  const photoId = await addJobPhoto(staff);
  await syncDevices(staff);
  await runWithLink(owner, (link) => fetchEvents(link, { waitSeconds: 0 }));
  await runSync(owner);

  await runWithLink(owner, downloadPhotos);
  await runSync(owner);

  expect(await owner.services.cloudStorage.hasFile(getCloudPhotoPath(photoId))).toBe(true);
});
