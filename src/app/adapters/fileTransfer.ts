import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from 'react-native-fs';
import Share from 'react-native-share';

import type { FilePickResult, FileTransfer, JsonFile } from '@/shared/platform';

const MIME_TYPE = 'application/json';
const FILE_SCHEME = 'file://';

// The file provider of react-native-share covers the cache directory, but not the documents one.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

/** Returns the URI of the written file. */
async function writeExportFile({ fileName, content }: JsonFile): Promise<string> {
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await mkdir(EXPORT_DIRECTORY);
  await writeFile(path, content, 'utf8');
  return encodeURI(FILE_SCHEME + path);
}

/** Resolves to null when the user cancels `dialog`. */
async function catchCancellation<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function readPickedFile(uri: string, maxBytes: number): Promise<FilePickResult> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Failed to copy the picked file: ${copy.copyError}`);
  }
  const path = decodeURI(copy.localUri).replace(FILE_SCHEME, '');
  try {
    // Some document providers report no size, so the copy is measured too.
    const { size } = await stat(path);
    return size > maxBytes
      ? { status: 'tooLarge' }
      : { status: 'picked', content: await readFile(path, 'utf8') };
  } finally {
    await unlink(path);
  }
}

export const fileTransfer: FileTransfer = {
  async shareFile(file) {
    // The file stays in the cache, because Android resolves before the target app has read it.
    await Share.open({ url: await writeExportFile(file), type: MIME_TYPE, failOnCancel: false });
  },

  async saveFile(file) {
    const sourceUris = [await writeExportFile(file)];
    const results = await catchCancellation(
      saveDocuments({ sourceUris, fileName: file.fileName, mimeType: MIME_TYPE, copy: true }),
    );
    if (results?.[0].error) {
      throw new Error(`Failed to save ${file.fileName}: ${results[0].error}`);
    }
    return results ? 'saved' : 'cancelled';
  },

  async pickFile(maxBytes) {
    // Messaging and cloud apps often report a JSON file with a generic MIME type.
    const results = await catchCancellation(pick({ type: [types.allFiles] }));
    if (!results) {
      return { status: 'cancelled' };
    }
    const [{ uri, size }] = results;
    return size !== null && size > maxBytes
      ? { status: 'tooLarge' }
      : readPickedFile(uri, maxBytes);
  },

  async deleteCachedFiles() {
    if (await exists(EXPORT_DIRECTORY)) {
      await unlink(EXPORT_DIRECTORY);
    }
  },
};
