export interface JsonFile {
  fileName: string;
  content: string;
}

export type FilePickResult =
  { status: 'picked'; content: string } | { status: 'tooLarge' } | { status: 'cancelled' };

export interface FileTransfer {
  /** Opens the share sheet. Resolves on cancellation too; rejects when the write fails. */
  shareFile(file: JsonFile): Promise<void>;
  /** Opens the system save dialog. Rejects when the write fails. */
  saveFile(file: JsonFile): Promise<'saved' | 'cancelled'>;
  /** Reads a file of any MIME type as UTF-8. A file larger than `maxBytes` is not read. */
  pickFile(maxBytes: number): Promise<FilePickResult>;
  /** Removes the cached copies that the other methods created. */
  deleteCachedFiles(): Promise<void>;
}
