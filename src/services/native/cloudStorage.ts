import { Platform } from 'react-native';

import { getICloudDrive, type DriveItem } from '../../../modules/icloud-drive';
import type { CloudFile, CloudStorage } from '../cloudStorage';

const DOWNLOAD_POLL_INTERVAL_MS = 500;

function getUploadState(item: DriveItem): CloudFile['uploadState'] {
  if (item.isUploaded) return 'uploaded';
  return item.isOverQuota ? 'storage_full' : 'waiting';
}

export const cloudStorage: CloudStorage = {
  isSupported: Platform.OS === 'ios',
  getAccountId: async () => (await getICloudDrive().getAccountId()) ?? null,

  async listFiles(directory) {
    const items = await getICloudDrive().listItems(directory);
    return items.map((item) => ({ path: item.path, uploadState: getUploadState(item) }));
  },

  async readFile(path, timeoutMs) {
    for (let elapsedMs = 0; ; elapsedMs += DOWNLOAD_POLL_INTERVAL_MS) {
      const content = await getICloudDrive().readItem(path);
      if (content || elapsedMs >= timeoutMs) return content ?? null;
      await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_POLL_INTERVAL_MS));
    }
  },

  hasFile: (path) => getICloudDrive().hasItem(path),
  writeFile: (path, content) => getICloudDrive().writeItem(path, content),
  deletePath: (path) => getICloudDrive().deleteItem(path),
};
