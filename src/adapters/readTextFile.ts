import { Platform } from 'react-native';
import { read, readFile } from 'react-native-fs';
import { decodeUtf8 } from './utf8';

// Base64 encodes 3 bytes as 4 characters.
export const CHUNK_SIZE_BYTES = 3 * 2 ** 18;
const CHUNK_BASE64_LENGTH = 4 * 2 ** 18;

const TRAILING_MULTIBYTE_SEQUENCE = /[\xc0-\xff][\x80-\xbf]*$/;

/** Resolves to the base64 text of one chunk. */
type ChunkReader = (chunkIndex: number) => Promise<string>;

async function createChunkReader(path: string): Promise<ChunkReader> {
  if (Platform.OS === 'android') {
    // `readFile` would exhaust the Java heap on a large file.
    return (chunkIndex) =>
      read(path, CHUNK_SIZE_BYTES, chunkIndex * CHUNK_SIZE_BYTES, 'base64');
  }

  // On iOS `read` always throws: the New Architecture cannot convert its
  // `NSInteger *` parameters.
  const base64 = await readFile(path, 'base64');
  return async (chunkIndex) =>
    base64.slice(
      chunkIndex * CHUNK_BASE64_LENGTH,
      (chunkIndex + 1) * CHUNK_BASE64_LENGTH,
    );
}

/** Decodes a UTF-8 file chunk by chunk. Rejects when it is not valid UTF-8. */
export async function readTextFile(
  path: string,
  sizeBytes: number,
): Promise<string> {
  const readChunk = await createChunkReader(path);
  const chunkCount = Math.ceil(sizeBytes / CHUNK_SIZE_BYTES);
  const textChunks: string[] = [];
  let pendingBytes = '';

  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    const bytes = pendingBytes + atob(await readChunk(chunkIndex));
    // A character that starts in the last 3 bytes may end in the next chunk.
    pendingBytes = TRAILING_MULTIBYTE_SEQUENCE.exec(bytes.slice(-3))?.[0] ?? '';
    textChunks.push(
      decodeUtf8(bytes.slice(0, bytes.length - pendingBytes.length)),
    );
  }
  textChunks.push(decodeUtf8(pendingBytes));

  return textChunks.join('');
}
