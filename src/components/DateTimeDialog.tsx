import type { PropsWithChildren, ReactNode } from 'react';
import { ActionButton } from './ActionButton';
import { ButtonRow } from './ButtonRow';
import { DialogFrame } from './DialogFrame';

interface DateTimeDialogProps {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The dialog around a platform picker that has no buttons of its own. */
export function DateTimeDialog({
  title,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<DateTimeDialogProps>): ReactNode {
  return (
    <DialogFrame title={title} onRequestClose={onCancel}>
      {children}
      <ButtonRow>
        <ActionButton label="Cancel" variant="outline" onPress={onCancel} />
        <ActionButton label="Done" onPress={onConfirm} />
      </ButtonRow>
    </DialogFrame>
  );
}
