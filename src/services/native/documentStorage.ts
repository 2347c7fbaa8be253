import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { DocumentStorage } from '../documentStorage';

const OUTPUT_DIRECTORY_NAME = 'shared-documents';

export const documentStorage: DocumentStorage = {
  async writeTemporaryFile(name, writeContent) {
    // A receiving app may read a shared file after the share sheet closes, so the previous file
    // is deleted here instead.
    const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
    if (directory.exists) directory.delete();

    const file = new File(directory, name);
    file.create({ intermediates: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
      await writeContent((chunk) => handle.writeBytes(chunk));
    } catch (error) {
      handle.close();
      file.delete();
      throw error;
    }
    handle.close();
    return file.uri;
  },

  async pickDocument() {
    // No type filter: chat and mail apps often save a zip file as application/octet-stream.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    return result.assets?.[0]?.uri ?? null;
  },

  async openDocument(uri) {
    const file = new File(uri);
    return {
      byteCount: file.size,
      async readBytes(offset, length) {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(length);
        } finally {
          handle.close();
        }
      },
    };
  },

  async deleteDocument(uri) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
