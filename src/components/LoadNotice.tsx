import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppStore } from '../hooks/useAppStore';
import type { LoadStatus } from '../stores/RecordStore';
import { ActionButton } from './ActionButton';
import { MessageView } from './MessageView';
import { Notice } from './Notice';

interface LoadNoticeProps {
  status: LoadStatus;
  subject: string;
  onRetry: () => void;
}

/** Says that `subject` is loading or unreadable. Renders nothing when ready. */
export function LoadNotice({
  status,
  subject,
  onRetry,
}: LoadNoticeProps): ReactNode {
  if (status === 'ready') {
    return null;
  }
  return status === 'loading' ? (
    <Notice
      tone="neutral"
      icon="hourglass-outline"
      message={`Loading ${subject}…`}
    />
  ) : (
    <Notice tone="critical" message={`The ${subject} could not be read.`}>
      <ActionButton
        label="Retry"
        variant="subtle"
        size="small"
        onPress={onRetry}
      />
    </Notice>
  );
}

/** The LoadNotice for a `subject` that is part of the history. */
export const HistoryNotice = observer(function HistoryNotice({
  subject,
}: Pick<LoadNoticeProps, 'subject'>): ReactNode {
  const { records } = useAppStore();
  return (
    <LoadNotice
      status={records.historyStatus}
      subject={subject}
      onRetry={() => records.loadHistory()}
    />
  );
});

/** Fills a screen that has nothing to show until the history is loaded. */
export const HistoryMessage = observer(function HistoryMessage(): ReactNode {
  const { records } = useAppStore();
  return records.historyStatus === 'failed' ? (
    <MessageView
      icon="alert-circle-outline"
      state="critical"
      title="History not readable"
      message="Retired dies and changes could not be read. Pulse and readings still work."
      action={{ label: 'Try again', onPress: () => records.loadHistory() }}
    />
  ) : (
    <MessageView
      icon="hourglass-outline"
      title="Loading history…"
      message="Retired dies and changes will be here in a moment."
    />
  );
});
