import type { DocumentStorage } from '../../src/services/documentStorage';

export interface FakeDocumentStorage extends DocumentStorage {
  /** The content of each file, by URI. */
  files: Map<string, Uint8Array<ArrayBuffer>>;
  /** Sets the document that the next `pickDocument` returns. Without one, the user cancels. */
  queueDocument(content: Uint8Array): void;
}

type CreateUri = (name: string, content: Uint8Array<ArrayBuffer>) => string;

export function createFakeDocumentStorage(
  createUri: CreateUri = (name) => `file:///cache/${name}`,
): FakeDocumentStorage {
  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  const queuedUris: string[] = [];
  let pickedCount = 0;

  function addFile(name: string, chunks: readonly Uint8Array[]): string {
    const content = concatenateChunks(chunks);
    const uri = createUri(name, content);
    files.set(uri, content);
    return uri;
  }

  return {
    files,
    queueDocument: (content) => void queuedUris.push(addFile(`picked-${++pickedCount}`, [content])),
    async writeTemporaryFile(name, writeContent) {
      const chunks: Uint8Array[] = [];
      await writeContent((chunk) => void chunks.push(chunk));
      return addFile(name, chunks);
    },
    pickDocument: async () => queuedUris.shift() ?? null,
    async openDocument(uri) {
      const content = files.get(uri);
      if (!content) throw new Error(`No file has the URI ${uri}.`);
      return {
        byteCount: content.length,
        readBytes: async (offset, length) => content.slice(offset, offset + length),
      };
    },
    deleteDocument: async (uri) => void files.delete(uri),
  };
}

function concatenateChunks(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const content = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    content.set(chunk, offset);
    offset += chunk.length;
  }
  return content;
}
