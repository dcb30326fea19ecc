import { Platform } from 'react-native';
import { systemClock } from '../services/systemClock';
import type { PlatformAdapters } from '../types/PlatformAdapters';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { createId } from './createId';
import { createNativeStorage } from './createNativeStorage';
import { deleteCachedExport, saveFile, shareFile } from './fileExport';
import { hideSplash } from './hideSplash';
import { IosDateTimePicker } from './IosDateTimePicker';
import { pickFile } from './pickFile';

export function createNativeAdapters(): PlatformAdapters {
  return {
    storage: createNativeStorage(),
    clock: systemClock,
    backupFiles: { shareFile, saveFile, pickFile, deleteCachedExport },
    DateTimePicker:
      Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    createId,
    hideSplash,
  };
}
