import { without } from 'lodash-es';
import { makeAutoObservable, observableRef } from 'mobx';
import { UserFacingError } from '../domain/UserFacingError';
import { logFailure } from '../utils/logFailure';

export interface ToastMessage {
  text: string;
  kind: 'success' | 'error';
}

interface DialogChoice<Value> {
  label: string;
  value: Value;
  variant: 'primary' | 'outline' | 'danger';
}

interface DialogRequest<Value> {
  title: string;
  message: string;
  /** Rows of cells. The first row is the header. */
  table?: string[][];
  choices: DialogChoice<Value>[];
  cancelLabel?: string;
}

export interface OpenDialog extends DialogRequest<unknown> {
  /** A null `choiceIndex` means cancel. */
  resolve: (choiceIndex: number | null) => void;
}

export interface TaskProgress {
  title: string;
  fraction: number;
  /** When set, the user can close the progress dialog. */
  onClose?: () => void;
}

/** The toast, dialog and progress that are shown above the current screen. */
export class FeedbackStore {
  toast: ToastMessage | null = null;
  dialog: OpenDialog | null = null;
  progress: TaskProgress | null = null;
  /** The visible layouts, back to front. The last one renders the feedback. */
  hostIds: string[] = [];

  constructor() {
    makeAutoObservable(this, {
      toast: observableRef,
      dialog: observableRef,
      progress: observableRef,
      hostIds: observableRef,
    });
  }

  showSuccess(text: string): void {
    this.toast = { text, kind: 'success' };
  }

  showError(
    error: unknown,
    fallbackText = 'Could not save. Nothing was changed. Check the device’s free space and try again.',
  ): void {
    logFailure('Action', error);
    const text =
      error instanceof UserFacingError ? error.message : fallbackText;
    this.toast = { text, kind: 'error' };
  }

  dismissToast(): void {
    this.toast = null;
  }

  setProgress(progress: TaskProgress | null): void {
    this.progress = progress;
  }

  /** Resolves to the chosen value, or to null on cancel. */
  requestChoice<const Value>(
    request: DialogRequest<Value>,
  ): Promise<Value | null> {
    this.closeDialog(null);
    return new Promise((resolve) => {
      this.dialog = {
        ...request,
        resolve: (index) =>
          resolve(
            index === null ? null : (request.choices[index]?.value ?? null),
          ),
      };
    });
  }

  /** Asks before a destructive action. Resolves to true when it is confirmed. */
  async requestConfirmation({
    confirmLabel,
    ...request
  }: Omit<DialogRequest<true>, 'choices'> & {
    confirmLabel: string;
  }): Promise<boolean> {
    const choice = await this.requestChoice({
      ...request,
      choices: [{ label: confirmLabel, value: true, variant: 'danger' }],
    });
    return choice === true;
  }

  /** Resolves when the user has closed the message. */
  async showMessage(title: string, message: string): Promise<void> {
    await this.requestChoice({
      title,
      message,
      choices: [],
      cancelLabel: 'OK',
    });
  }

  closeDialog(choiceIndex: number | null): void {
    this.dialog?.resolve(choiceIndex);
    this.dialog = null;
  }

  addHost(hostId: string): void {
    this.hostIds = [...this.hostIds, hostId];
  }

  removeHost(hostId: string): void {
    this.hostIds = without(this.hostIds, hostId);
  }
}
