import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { HistoryStatusView } from '../../components/HistoryStatusView';
import { MessageView } from '../../components/MessageView';
import { STATE_LABELS } from '../../data/labels';
import { CLOCK_WARNING } from '../../data/lifeLabels';
import type { DieState } from '../../domain/archiveEntries';
import { type ArchiveMatches, DIE_STATES } from '../../domain/archiveFilter';
import { useAppStore } from '../../hooks/useAppStore';
import { formatCount, formatInteger } from '../../utils/numberFormat';
import { joinList } from '../../utils/text';

/** Returns "No dies" or "No watch or critical dies". */
function formatAbsence(stateNames: readonly string[]): string {
  return ['No', joinList(stateNames, 'or'), 'dies'].filter(Boolean).join(' ');
}

/** Returns "1 watch die and 10 retired dies", or "" when `states` have none. */
function formatMatches(
  { countByState }: ArchiveMatches,
  states: readonly DieState[],
): string {
  const counts = states
    .filter((state) => countByState[state] > 0)
    .map((state) => formatCount(countByState[state], `${state} die`));
  return joinList(counts, 'and');
}

const NoMatchMessage = observer(function NoMatchMessage(): ReactNode {
  const { archive } = useAppStore();
  const { searchText, selectedStates, selectedStation } = archive;
  const matches = archive.searchStation(null);
  const matchCount = matches.entries.length;
  const quotedText = `“${searchText.trim()}”`;
  const scope = selectedStation ? ' across all stations' : '';
  const showLabel =
    matchCount === 1
      ? 'Show the match'
      : `Show all ${formatInteger(matchCount)} matches`;

  return matchCount > 0 ? (
    <MessageView
      icon="search-outline"
      title={`${formatAbsence(selectedStates.map((state) => STATE_LABELS[state]))} match`}
      message={`${quotedText} matches ${formatMatches(matches, DIE_STATES)}${scope}.`}
      action={{
        label: showLabel,
        variant: 'outline',
        onPress: () => archive.resetFilters({ searchText }),
      }}
    />
  ) : (
    <MessageView
      icon="search-outline"
      title="No dies match"
      message={`No code, station or material contains ${quotedText}. Try fewer words.`}
      action={{
        label: 'Show all dies',
        variant: 'outline',
        onPress: () => archive.resetFilters(),
      }}
    />
  );
});

const EmptySelectionMessage = observer(
  function EmptySelectionMessage(): ReactNode {
    const { archive, life } = useAppStore();
    const { selectedStates: states, selectedStation } = archive;
    const title =
      formatAbsence(states) +
      (selectedStation ? ` at ${selectedStation.name}` : '');

    const otherMatches = formatMatches(archive.searchStation(null), states);
    if (otherMatches !== '') {
      return (
        <MessageView
          icon="funnel-outline"
          title={title}
          message={`Other stations have ${otherMatches}.`}
          action={{
            label: 'Show all stations',
            variant: 'outline',
            onPress: () => archive.resetFilters({ states }),
          }}
        />
      );
    }

    const action = {
      label: 'Show all dies',
      variant: 'outline',
      onPress: () => archive.resetFilters(),
    } as const;
    const { overdueCount, isClockBehind } = life.lineStatus;
    if (!states.includes('critical')) {
      return (
        <MessageView
          icon="funnel-outline"
          title={title}
          message="Nothing fits this filter right now."
          action={action}
        />
      );
    }
    const advice = isClockBehind
      ? CLOCK_WARNING
      : `Take the ${formatCount(overdueCount, 'overdue reading')}`;
    return overdueCount > 0 || isClockBehind ? (
      <MessageView
        icon="time-outline"
        state="watch"
        title={title}
        message={`That is as of the last readings. ${advice} to be sure.`}
        action={action}
      />
    ) : (
      <MessageView
        icon="checkmark-circle-outline"
        state="healthy"
        title={title}
        message="Good news: no die is at the end of its life."
        action={action}
      />
    );
  },
);

/** Says why the list is empty, and where matches do exist. */
export const ArchiveEmptyMessage = observer(
  function ArchiveEmptyMessage(): ReactNode {
    const { archive, records } = useAppStore();
    const navigation = useNavigation();
    const { selectedStates } = archive;
    const hasSearchText = archive.searchText.trim() !== '';
    const needsHistory =
      hasSearchText ||
      archive.totalCount === 0 ||
      selectedStates.length === 0 ||
      selectedStates.includes('retired');

    if (needsHistory && records.historyStatus !== 'ready') {
      return <HistoryStatusView />;
    }
    if (archive.totalCount === 0) {
      return (
        <MessageView
          icon="file-tray-outline"
          title="The Archive is empty"
          message="Every die that you add is kept here, also after it is retired."
          action={{
            label: 'Add the first die',
            icon: 'add',
            onPress: () => navigation.navigate('DieForm', {}),
          }}
        />
      );
    }
    return hasSearchText ? <NoMatchMessage /> : <EmptySelectionMessage />;
  },
);
