import { useCallback } from 'react';
import type { Die } from '../domain/records';
import { formatCount } from '../utils/numberFormat';
import { useAppStore } from './useAppStore';
import { useGuardedAction } from './useGuardedAction';

/** Returns a function that deletes a die after a confirmation. */
export function useDieDeletion(): (die: Die) => Promise<void> {
  const { dies, feedback } = useAppStore();
  const runAction = useGuardedAction();

  return useCallback(
    (die) =>
      runAction(async () => {
        const { readingCount, changeCount } = await dies.countDependents(
          die.id,
        );
        const isConfirmed = await feedback.requestConfirmation({
          title: `Delete ${die.code}?`,
          message: `${formatCount(readingCount, 'reading')} and ${formatCount(changeCount, 'change')} will be deleted with it. This cannot be undone.`,
          confirmLabel: 'Delete die',
        });
        if (isConfirmed) {
          await dies.deleteDie(die.id);
          feedback.showSuccess(`${die.code} deleted`);
        }
      }),
    [dies, feedback, runAction],
  );
}
