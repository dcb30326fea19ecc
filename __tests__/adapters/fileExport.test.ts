import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { saveDocuments } from '@react-native-documents/picker';
import { Share } from 'react-native';
import { CachesDirectoryPath } from 'react-native-fs';
import { saveFile, shareFile } from '../../src/adapters/fileExport';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-fs', () => {
  const fs = jest.requireActual<typeof import('node:fs')>('node:fs');
  const os = jest.requireActual<typeof import('node:os')>('node:os');
  return {
    CachesDirectoryPath: `${os.tmpdir()}/headroom-cache-${process.pid}`,
    appendFile: fs.promises.appendFile,
    exists: async (path: string) => fs.existsSync(path),
    mkdir: fs.promises.mkdir,
    unlink: (path: string) => fs.promises.rm(path, { recursive: true }),
  };
});

const exportDirectory = `${CachesDirectoryPath}/export`;
const file = { name: 'backup.json', chunks: ['{"note":', '"5% ü 模 🔩"}'] };
const savedDocument = { uri: 'content://documents/42', name: 'backup.json' };

beforeEach(() => {
  jest.clearAllMocks();
  mkdirSync(CachesDirectoryPath);
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  jest
    .mocked(saveDocuments)
    .mockResolvedValue([{ ...savedDocument, error: null }]);
});

afterEach(() => {
  rmSync(CachesDirectoryPath, { recursive: true });
});

describe('shareFile', () => {
  it('writes the chunks in order as UTF-8', async () => {
    await shareFile(file);

    expect(readFileSync(`${exportDirectory}/backup.json`, 'utf8')).toBe(
      '{"note":"5% ü 模 🔩"}',
    );
  });

  it('overwrites an earlier export of the same name', async () => {
    await shareFile(file);
    await shareFile({ name: 'backup.json', chunks: ['{}'] });

    expect(readFileSync(`${exportDirectory}/backup.json`, 'utf8')).toBe('{}');
  });

  it('keeps only the latest export in the cache', async () => {
    await shareFile(file);
    await shareFile({ name: 'latest.json', chunks: ['{}'] });

    expect(readdirSync(exportDirectory)).toEqual(['latest.json']);
  });

  it('passes a percent-encoded file URI to the share sheet', async () => {
    await shareFile({ name: 'line 2.json', chunks: ['{}'] });

    expect(Share.share).toHaveBeenCalledWith({
      url: `file://${exportDirectory}/line%202.json`,
    });
  });

  it.each([
    ['sharedAction', 'completed'],
    ['dismissedAction', 'cancelled'],
  ] as const)('reports %s as %s', async (action, expectedOutcome) => {
    jest.mocked(Share.share).mockResolvedValue({ action });

    expect(await shareFile(file)).toBe(expectedOutcome);
  });
});

describe('saveFile', () => {
  it('offers a copy of the file under its own name', async () => {
    await saveFile(file);

    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [`file://${exportDirectory}/backup.json`],
      fileName: 'backup.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  it('reports a saved file as completed', async () => {
    expect(await saveFile(file)).toBe('completed');
  });

  it('reports a dismissed dialog as cancelled', async () => {
    jest
      .mocked(saveDocuments)
      .mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await saveFile(file)).toBe('cancelled');
  });

  it('rejects when the result carries an error', async () => {
    jest
      .mocked(saveDocuments)
      .mockResolvedValue([{ ...savedDocument, error: 'ENOSPC' }]);

    await expect(saveFile(file)).rejects.toThrow('ENOSPC');
  });
});
