import { Share } from 'react-native';
import type { ExportOutcome } from '../types/PlatformAdapters';

/** The iOS implementation. Metro selects openShareSheet.android.ts on Android. */
export async function openShareSheet(fileUri: string): Promise<ExportOutcome> {
  const { action } = await Share.share({ url: fileUri });
  return action === Share.sharedAction ? 'completed' : 'cancelled';
}
