/** Appends `chunk` to the file that is being written. */
export type WriteChunk = (chunk: Uint8Array) => void;

export interface DocumentReader {
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

/** Files that leave the app through the share sheet, or enter it through the document picker. */
export interface DocumentStorage {
  /**
   * Creates a temporary file from the chunks that `writeContent` writes, and returns its URI.
   * Nothing is left behind when `writeContent` rejects. The next call may delete the file.
   */
  writeTemporaryFile(
    name: string,
    writeContent: (writeChunk: WriteChunk) => void | Promise<void>,
  ): Promise<string>;
  /** Returns the URI of a temporary copy of the chosen document, or null when the user cancels. */
  pickDocument(): Promise<string | null>;
  openDocument(uri: string): Promise<DocumentReader>;
  /** Deletes a temporary file or a picked copy. A missing file is not an error. */
  deleteDocument(uri: string): Promise<void>;
}
