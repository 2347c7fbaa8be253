import {
  createFakeDocumentStorage,
  type FakeDocumentStorage,
} from '../../test/fakes/documentStorage';

/** Keeps files in memory behind blob URLs. A queued document takes the place of the file dialog. */
export function createBrowserDocumentStorage(): FakeDocumentStorage {
  const storage = createFakeDocumentStorage((_name, content) =>
    URL.createObjectURL(new Blob([content])),
  );
  return {
    ...storage,
    async pickDocument() {
      const queuedUri = await storage.pickDocument();
      if (queuedUri) return queuedUri;
      const file = await showFileDialog();
      if (file) storage.queueDocument(new Uint8Array(await file.arrayBuffer()));
      return storage.pickDocument();
    },
  };
}

function showFileDialog(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}
