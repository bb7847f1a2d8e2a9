import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { exists, readFile, stat, unlink, writeFile } from 'react-native-fs';
import Share from 'react-native-share';

import { fileTransfer } from '../fileTransfer';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: jest.fn(),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
  types: { allFiles: '*/*' },
}));

const FILE = { fileName: 'nawa-2027-01-11.json', content: '{}' };
const FILE_URI = 'file:///cache/exports/nawa-2027-01-11.json';

beforeEach(() => {
  jest.resetAllMocks();
  pick.mockResolvedValue([{ uri: 'content://documents/1', size: null }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/a%20b/import.json' },
  ]);
  stat.mockResolvedValue({ size: 2 });
  readFile.mockResolvedValue('{}');
});

it('shares a file from the cache without failing on cancellation', async () => {
  await fileTransfer.shareFile(FILE);

  expect(writeFile).toHaveBeenCalledWith('/cache/exports/nawa-2027-01-11.json', '{}', 'utf8');
  expect(Share.open).toHaveBeenCalledWith({
    url: FILE_URI,
    type: 'application/json',
    failOnCancel: false,
  });
});

it('saves a copy through the system dialog', async () => {
  saveDocuments.mockResolvedValue([{ error: null }]);

  expect(await fileTransfer.saveFile(FILE)).toBe('saved');
  expect(saveDocuments).toHaveBeenCalledWith({
    sourceUris: [FILE_URI],
    fileName: FILE.fileName,
    mimeType: 'application/json',
    copy: true,
  });
});

it('rejects when the save dialog resolves with an error', async () => {
  saveDocuments.mockResolvedValue([{ error: 'No space left' }]);

  await expect(fileTransfer.saveFile(FILE)).rejects.toThrow('No space left');
});

it('reports a cancelled save dialog', async () => {
  saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await fileTransfer.saveFile(FILE)).toBe('cancelled');
});

it('reports a cancelled picker', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await fileTransfer.pickFile(10)).toEqual({ status: 'cancelled' });
});

it('reads a picked file of any type', async () => {
  expect(await fileTransfer.pickFile(10)).toEqual({ status: 'picked', content: '{}' });
  expect(pick).toHaveBeenCalledWith({ type: ['*/*'] });
});

it('does not read a file past the limit whose provider reports no size', async () => {
  stat.mockResolvedValue({ size: 11 });

  expect(await fileTransfer.pickFile(10)).toEqual({ status: 'tooLarge' });
  expect(readFile).not.toHaveBeenCalled();
});

it('deletes its copy of a file that cannot be decoded', async () => {
  readFile.mockRejectedValue(new Error('Invalid UTF-8 detected'));

  await expect(fileTransfer.pickFile(10)).rejects.toThrow('Invalid UTF-8');
  expect(unlink).toHaveBeenCalledWith('/cache/a b/import.json');
});

it('deletes the export directory', async () => {
  exists.mockResolvedValue(true);

  await fileTransfer.deleteCachedFiles();

  expect(unlink).toHaveBeenCalledWith('/cache/exports');
});
