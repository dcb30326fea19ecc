import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppStore } from '../hooks/useAppStore';
import type { LoadStatus } from '../stores/RecordStore';
import { ActionButton } from './ActionButton';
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
