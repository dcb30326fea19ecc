import { keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { stat, unlink } from 'react-native-fs';
import type { PickedFile } from '../types/PlatformAdapters';
import { isPickerCancellation } from './isPickerCancellation';
import { readTextFile } from './readTextFile';

// ASCII, because react-native-fs does not decode percent-encoded URIs.
const LOCAL_COPY_NAME = 'import.json';

async function pickDocumentUri(): Promise<string | null> {
  try {
    // Android's JSON filter hides files whose provider reports another type.
    const [document] = await pick({ type: types.allFiles });
    return document.uri;
  } catch (error) {
    if (isPickerCancellation(error)) {
      return null;
    }
    throw error;
  }
}

export async function pickFile(): Promise<PickedFile | null> {
  const uri = await pickDocumentUri();
  if (uri === null) {
    return null;
  }

  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }

  // The size that `pick` reports may be null.
  const { size } = await stat(copy.localUri);

  return {
    sizeBytes: size,
    readText: () => readTextFile(copy.localUri, size),
    // If `unlink` fails, the system evicts the copy from the cache directory.
    release: () => unlink(copy.localUri).catch(() => undefined),
  };
}
