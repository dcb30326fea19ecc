import type {
  BackupFiles,
  ExportOutcome,
  OutputFile,
  PickedFile,
} from '../src/types/PlatformAdapters';

export class FakeBackupFiles implements BackupFiles {
  outcome: ExportOutcome = 'completed';
  sharedFile?: OutputFile;
  savedFile?: OutputFile;
  /** Null makes the picker report a cancellation. */
  pickedText: string | null = null;

  getSharedText() {
    return this.sharedFile?.chunks.join('') ?? '';
  }

  async shareFile(file: OutputFile) {
    this.sharedFile = file;
    return this.outcome;
  }

  async saveFile(file: OutputFile) {
    this.savedFile = file;
    return this.outcome;
  }

  async deleteCachedExport() {
    this.sharedFile = undefined;
  }

  async pickFile(): Promise<PickedFile | null> {
    const text = this.pickedText;
    if (text === null) {
      return null;
    }
    return {
      sizeBytes: Buffer.byteLength(text),
      readText: async () => text,
      release: async () => {},
    };
  }
}
