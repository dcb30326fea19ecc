import type {
  BackupFiles,
  ExportOutcome,
  OutputFile,
  PickedFile,
} from '../../src/types/PlatformAdapters';

async function downloadFile({
  name,
  chunks,
}: OutputFile): Promise<ExportOutcome> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob(chunks, { type: 'application/json' }),
  );
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return 'completed';
}

function wrapFile(file: File): PickedFile {
  return {
    sizeBytes: file.size,
    readText: async () =>
      new TextDecoder('utf-8', { fatal: true }).decode(
        await file.arrayBuffer(),
      ),
    release: async () => {},
  };
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? wrapFile(file) : null);
    };
    input.click();
  });
}

export const browserBackupFiles: BackupFiles = {
  shareFile: downloadFile,
  saveFile: downloadFile,
  pickFile,
  // A download leaves no copy behind.
  deleteCachedExport: async () => {},
};
