import type { ComponentType } from 'react';
import type { KeyValueStorage } from './KeyValueStorage';

export interface Clock {
  getNow(): Date;
  /**
   * Calls `listener` at the start of each minute and when the app returns to
   * the foreground. Returns the function that unsubscribes.
   */
  subscribe(listener: () => void): () => void;
}

export interface OutputFile {
  name: string;
  /** The file's text, in order. No chunk splits a surrogate pair. */
  chunks: string[];
}

export interface PickedFile {
  sizeBytes: number;
  /** Rejects when the file cannot be read or is not UTF-8. */
  readText(): Promise<string>;
  /** Deletes the temporary copy, if any. Never rejects. */
  release(): Promise<void>;
}

export type ExportOutcome = 'completed' | 'cancelled';

export interface BackupFiles {
  /** Hands `file` to the system share sheet. */
  shareFile(file: OutputFile): Promise<ExportOutcome>;
  /** Writes `file` to a location that the user chooses. */
  saveFile(file: OutputFile): Promise<ExportOutcome>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copy that the latest export left in the app's cache. */
  deleteCachedExport(): Promise<void>;
}

/** The picker is open while mounted, and calls exactly one of the callbacks. */
export interface DateTimePickerProps {
  title: string;
  mode: 'datetime' | 'time';
  initialValue: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Everything that the app needs from the device. The entry point supplies it. */
export interface PlatformAdapters {
  storage: KeyValueStorage;
  clock: Clock;
  backupFiles: BackupFiles;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Returns a random id of at most 64 characters. */
  createId: () => string;
  hideSplash: () => void;
}
