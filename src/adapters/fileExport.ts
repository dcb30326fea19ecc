import { saveDocuments } from '@react-native-documents/picker';
import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
} from 'react-native-fs';
import type { ExportOutcome, OutputFile } from '../types/PlatformAdapters';
import { isPickerCancellation } from './isPickerCancellation';
import { openShareSheet } from './openShareSheet';
import { encodeUtf8 } from './utf8';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/export`;

export async function deleteCachedExport(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
}

/**
 * Replaces the previous export with `file`, and resolves to its URI. The file
 * stays until then, because a share target may read it after the sheet closes.
 */
async function writeExportFile(file: OutputFile): Promise<string> {
  await deleteCachedExport();
  await mkdir(EXPORT_DIRECTORY);

  const path = `${EXPORT_DIRECTORY}/${file.name}`;
  for (const chunk of file.chunks) {
    await appendFile(path, btoa(encodeUtf8(chunk)), 'base64');
  }
  return `file://${encodeURI(path)}`;
}

export async function shareFile(file: OutputFile): Promise<ExportOutcome> {
  return openShareSheet(await writeExportFile(file));
}

export async function saveFile(file: OutputFile): Promise<ExportOutcome> {
  const uri = await writeExportFile(file);

  try {
    const [result] = await saveDocuments({
      sourceUris: [uri],
      fileName: file.name,
      mimeType: 'application/json',
      copy: true,
    });
    if (result.error) {
      throw new Error(`saveDocuments failed for ${file.name}: ${result.error}`);
    }
    return 'completed';
  } catch (error) {
    if (isPickerCancellation(error)) {
      return 'cancelled';
    }
    throw error;
  }
}
