import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { readFile, stat, unlink } from 'react-native-fs';
import { pickFile } from '../../src/adapters/pickFile';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  types: { allFiles: '*/*' },
}));
jest.mock('react-native-fs', () => ({
  readFile: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

const sourceUri = 'content://documents/42';
const localUri = 'file:///cache/import.json';

beforeEach(() => {
  jest.resetAllMocks();
  (pick as jest.Mock).mockResolvedValue([{ uri: sourceUri, size: null }]);
  (stat as jest.Mock).mockResolvedValue({ size: 2 });
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'success', sourceUri, localUri }]);
  jest.mocked(readFile).mockResolvedValue(btoa('{}'));
  jest.mocked(unlink).mockResolvedValue();
});

it('offers files of every type', async () => {
  await pickFile();

  expect(pick).toHaveBeenCalledWith({ type: '*/*' });
});

it('measures a file whose provider reports no size', async () => {
  const file = await pickFile();

  expect(file?.sizeBytes).toBe(2);
});

it('reads nothing until readText is called', async () => {
  await pickFile();

  expect(readFile).not.toHaveBeenCalled();
});

it('returns the text of the picked file', async () => {
  const file = await pickFile();

  expect(await file?.readText()).toBe('{}');
});

it('resolves to null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickFile()).toBeNull();
});

it('rejects when the picker fails', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

it('rejects when the local copy has an error status', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'error', sourceUri, copyError: 'ENOSPC' }]);

  await expect(pickFile()).rejects.toThrow('ENOSPC');
});

it('deletes the local copy on release', async () => {
  const file = await pickFile();

  await file?.release();

  expect(unlink).toHaveBeenCalledWith('file:///cache/import.json');
});

it('resolves release when the local copy cannot be deleted', async () => {
  jest.mocked(unlink).mockRejectedValue(new Error('ENOENT'));
  const file = await pickFile();

  await expect(file?.release()).resolves.toBeUndefined();
});
