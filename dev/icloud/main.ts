import { DRIVE_PORT } from './drivePort';
import { startDriveServer } from './driveServer';

void startDriveServer(DRIVE_PORT).then(() => {
  console.log(`The iCloud stand-in is listening on http://127.0.0.1:${DRIVE_PORT}.`);
});
