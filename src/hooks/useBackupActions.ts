import { upperFirst } from 'lodash-es';
import {
  type ParsedBackup,
  type RecordCounts,
  UnreadableBackupError,
} from '../domain/backupFormat';
import type { ExportMethod } from '../stores/BackupStore';
import type { ProgressListener } from '../utils/batches';
import { formatCount, formatInteger } from '../utils/numberFormat';
import { joinList } from '../utils/text';
import { formatFullTimestamp } from '../utils/timeFormat';
import { useAppStore } from './useAppStore';
import { useGuardedAction } from './useGuardedAction';

const RECORD_NOUNS = ['station', 'die', 'reading', 'change', 'note'] as const;
const EXPORT_FAILURE_TEXT =
  'Could not export the backup. Check the device’s free space and try again.';

interface BackupActions {
  startExport: (method: ExportMethod) => Promise<void>;
  startImport: () => Promise<void>;
  startErase: () => Promise<void>;
}

function buildCountTable(
  backup: RecordCounts,
  current: RecordCounts | null,
): string[][] {
  const rows = RECORD_NOUNS.map((noun) => [
    upperFirst(`${noun}s`),
    formatInteger(backup[`${noun}s`]),
    current ? formatInteger(current[`${noun}s`]) : '?',
  ]);
  return [['', 'Backup', 'Now'], ...rows];
}

function formatCounts(counts: RecordCounts | null): string {
  return counts
    ? joinList(
        RECORD_NOUNS.map((noun) => formatCount(counts[`${noun}s`], noun)),
        'and',
      )
    : 'Every record';
}

/** The dialogs and progress around export, import and erase. */
export function useBackupActions(): BackupActions {
  const { backup, feedback, archive } = useAppStore();
  const runAction = useGuardedAction();

  const createProgressListener =
    (title: string): ProgressListener =>
    (fraction) =>
      feedback.setProgress({ title, fraction });

  const runWithProgress = (action: () => Promise<unknown>): Promise<void> =>
    runAction(() => action().finally(() => feedback.setProgress(null)));

  /** Resolves to true when the file was delivered. */
  const exportRecords = (method: ExportMethod): Promise<boolean> =>
    new Promise((resolve) => {
      const onProgress: ProgressListener = (fraction) =>
        feedback.setProgress({
          title: 'Exporting backup',
          fraction,
          // The iOS share sheet does not always report its outcome.
          onClose: fraction === 1 ? () => resolve(false) : undefined,
        });
      onProgress(0);
      backup.exportRecords(method, onProgress).then(
        (outcome) => {
          if (outcome === 'completed') {
            feedback.showSuccess('Backup exported');
          }
          resolve(outcome === 'completed');
        },
        (error) => {
          feedback.showError(error, EXPORT_FAILURE_TEXT);
          resolve(false);
        },
      );
    });

  const confirmReplacement = async ({
    exportedAt,
    counts,
  }: ParsedBackup): Promise<boolean> =>
    feedback.requestConfirmation({
      title: 'Restore this backup?',
      message: `It was made on ${formatFullTimestamp(exportedAt)} and replaces everything on this device. This cannot be undone.`,
      table: buildCountTable(counts, await backup.countRecords()),
      confirmLabel: 'Replace all data',
    });

  const importRecords = async (): Promise<void> => {
    try {
      const picked = await backup.pickBackup(
        createProgressListener('Checking backup'),
      );
      if (picked && (await confirmReplacement(picked))) {
        const onProgress = createProgressListener('Restoring backup');
        onProgress(0);
        await backup.restoreBackup(picked, onProgress);
        archive.resetFilters();
        feedback.showSuccess('Backup restored');
      }
    } catch (error) {
      if (!(error instanceof UnreadableBackupError)) {
        throw error;
      }
      await feedback.showMessage(
        'Backup not readable',
        `${error.message}\n\nNothing on this device was changed.`,
      );
    }
  };

  const eraseRecords = async (): Promise<void> => {
    const counts = await backup.countRecords();
    const exportChoice = {
      label: 'Export a backup first',
      value: 'export',
      variant: 'outline',
    } as const;
    const eraseChoice = {
      label: 'Erase everything',
      value: 'erase',
      variant: 'danger',
    } as const;
    const choice = await feedback.requestChoice({
      title: 'Erase all data?',
      message: `${formatCounts(counts)} will be erased from this device, with the settings. This cannot be undone.`,
      choices: counts ? [exportChoice, eraseChoice] : [eraseChoice],
    });

    if (choice === 'erase') {
      feedback.setProgress({ title: 'Erasing', fraction: 0 });
      await backup.eraseAll();
      archive.resetFilters();
      feedback.showSuccess('All data erased');
    } else if (choice === 'export' && (await exportRecords('saveFile'))) {
      await eraseRecords();
    }
  };

  return {
    startExport: (method) => runWithProgress(() => exportRecords(method)),
    startImport: () => runWithProgress(importRecords),
    startErase: () => runWithProgress(eraseRecords),
  };
}
