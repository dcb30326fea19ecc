import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppStore } from './useAppStore';

interface DiscardGuard {
  /** Resolves to true when nothing was typed or the user agrees to lose it. */
  confirmDiscard: () => Promise<boolean>;
  /** Shows `toastText` and leaves without asking. By default it goes back. */
  closeSavedForm: (toastText: string, navigate?: () => void) => void;
}

/** Asks before any navigation, Android's back included, leaves a dirty form. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { feedback } = useAppStore();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  const confirmDiscard = async (): Promise<boolean> =>
    !isDirty ||
    feedback.requestConfirmation({
      title: 'Discard what you entered?',
      message: 'It has not been saved yet.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return {
    confirmDiscard,
    closeSavedForm: (toastText, navigate = navigation.goBack) => {
      isSaved.current = true;
      feedback.showSuccess(toastText);
      navigate();
    },
  };
}
