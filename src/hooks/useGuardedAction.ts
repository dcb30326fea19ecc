import { useCallback, useRef } from 'react';
import { useAppStore } from './useAppStore';

type ActionRunner = (action: () => Promise<unknown>) => Promise<void>;

/**
 * Returns a runner that ignores calls while an action is pending, so a double
 * tap acts once, and that shows a rejection as an error toast.
 */
export function useGuardedAction(): ActionRunner {
  const { feedback } = useAppStore();
  const isPending = useRef(false);

  return useCallback(
    async (action) => {
      if (isPending.current) {
        return;
      }
      isPending.current = true;
      try {
        await action();
      } catch (error) {
        feedback.showError(error);
      } finally {
        isPending.current = false;
      }
    },
    [feedback],
  );
}
