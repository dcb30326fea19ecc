import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAppStore } from '../hooks/useAppStore';
import { MessageView } from './MessageView';

/** Fills a screen that has nothing to show until the history is loaded. */
export const HistoryStatusView = observer(
  function HistoryStatusView(): ReactNode {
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
  },
);
