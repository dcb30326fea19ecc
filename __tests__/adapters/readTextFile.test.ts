import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { Platform } from 'react-native';
import { read, readFile } from 'react-native-fs';
import {
  CHUNK_SIZE_BYTES,
  readTextFile,
} from '../../src/adapters/readTextFile';

jest.mock('react-native-fs', () => ({ read: jest.fn(), readFile: jest.fn() }));

function readContent(content: Buffer): Promise<string> {
  jest.mocked(readFile).mockResolvedValue(content.toString('base64'));
  jest
    .mocked(read)
    .mockImplementation(async (_path, length = 0, position = 0) =>
      content.toString('base64', position, position + length),
    );
  return readTextFile('/cache/import.json', content.length);
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', platform);
  });

  it('decodes any Unicode text', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary' }), async (text) => {
        expect(await readContent(Buffer.from(text))).toBe(text);
      }),
    );
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])(
    'decodes multibyte text that a chunk boundary splits after %i bytes',
    async (byteCount) => {
      const padding = ' '.repeat(CHUNK_SIZE_BYTES - byteCount);

      const text = await readContent(Buffer.from(`${padding}🔩模ü.`));

      expect(text.slice(padding.length)).toBe('🔩模ü.');
    },
  );

  it('rejects Latin-1 text', async () => {
    const content = Buffer.from('Müller', 'latin1');

    await expect(readContent(content)).rejects.toThrow(URIError);
  });

  it('rejects a file that ends inside a character', async () => {
    const content = Buffer.from('模').subarray(0, 2);

    await expect(readContent(content)).rejects.toThrow(URIError);
  });
});

it('reads a large file in ranges on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await readContent(Buffer.alloc(1_000_000, 'a'));

  expect(jest.mocked(read).mock.calls).toEqual([
    ['/cache/import.json', 786_432, 0, 'base64'],
    ['/cache/import.json', 786_432, 786_432, 'base64'],
  ]);
});

it('avoids the unsupported ranged read on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await readContent(Buffer.alloc(1_000_000, 'a'));

  expect(read).not.toHaveBeenCalled();
});
