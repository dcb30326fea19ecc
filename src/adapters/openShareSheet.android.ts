import Share from 'react-native-share';
import type { ExportOutcome } from '../types/PlatformAdapters';

/**
 * The built-in `Share` cannot send a file on Android. A share target that
 * returns no result is indistinguishable from a dismissed sheet, so both
 * resolve to 'cancelled'.
 */
export async function openShareSheet(fileUri: string): Promise<ExportOutcome> {
  const { success } = await Share.open({
    url: fileUri,
    type: 'application/json',
    failOnCancel: false,
  });
  return success ? 'completed' : 'cancelled';
}
