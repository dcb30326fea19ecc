import { useIsFocused } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useId } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import type { TaskProgress } from '../../stores/FeedbackStore';
import { ActionButton } from '../ActionButton';
import { DialogFrame } from '../DialogFrame';
import { Column } from '../Flex';
import { MeterBar } from '../MeterBar';
import { SecondaryText } from '../Typography';
import { ConfirmationContent } from './ConfirmationContent';
import { Toast, type ToastProps } from './Toast';

function ProgressContent({ title, fraction }: TaskProgress): ReactNode {
  const pct = Math.floor(fraction * 100);
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={title}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={pct}
    >
      <MeterBar pct={pct} />
      <SecondaryText>{pct}% · Keep Headroom open.</SecondaryText>
    </Column>
  );
}

/**
 * Renders the toast and the dialog in the frontmost layout. A host at the root
 * would be hidden on iOS, where a sheet is a separate view controller.
 */
export const FeedbackHost = observer(function FeedbackHost({
  toastEdge,
}: {
  toastEdge: ToastProps['edge'];
}): ReactNode {
  const { feedback } = useAppStore();
  const hostId = useId();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      feedback.addHost(hostId);
      return () => feedback.removeHost(hostId);
    }
  }, [feedback, hostId, isFocused]);

  if (feedback.hostIds.at(-1) !== hostId) {
    return null;
  }
  const { toast, dialog, progress } = feedback;
  const title = dialog?.title ?? progress?.title;
  const closeDialog = (index: number | null): void =>
    feedback.closeDialog(index);

  // Progress and confirmation share one modal: iOS presents one at a time.
  return (
    <>
      {toast && <Toast toast={toast} edge={toastEdge} />}
      {title !== undefined && (
        <DialogFrame title={title} onRequestClose={() => closeDialog(null)}>
          {dialog ? (
            <ConfirmationContent dialog={dialog} onClose={closeDialog} />
          ) : (
            progress && (
              <>
                <ProgressContent {...progress} />
                {progress.onClose && (
                  <ActionButton
                    label="Close"
                    variant="muted"
                    onPress={progress.onClose}
                  />
                )}
              </>
            )
          )}
        </DialogFrame>
      )}
    </>
  );
});
