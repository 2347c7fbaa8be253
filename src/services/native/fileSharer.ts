import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { FileSharer } from '../device';

export const fileSharer: FileSharer = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: ({ uri, mimeType, title }) => shareAsync(uri, { mimeType, dialogTitle: title }),
};
