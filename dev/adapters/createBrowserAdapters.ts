import { v4 as createUuid } from 'uuid';
import { systemClock } from '../../src/services/systemClock';
import type { PlatformAdapters } from '../../src/types/PlatformAdapters';
import { browserBackupFiles } from './browserBackupFiles';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserStorage } from './createBrowserStorage';

export function createBrowserAdapters(databaseName: string): PlatformAdapters {
  return {
    storage: createBrowserStorage(databaseName),
    clock: systemClock,
    backupFiles: browserBackupFiles,
    DateTimePicker: BrowserDateTimePicker,
    createId: () => createUuid(),
    hideSplash: () => document.getElementById('splash')?.remove(),
  };
}
