import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useRef } from 'react';
import { FlatList, View } from 'react-native';
import type { Swipeable } from 'react-native-gesture-handler';
import { IconButton } from '../../components/ActionButton';
import { TabLayout } from '../../components/layout/ScreenLayout';
import {
  useContentStyle,
  useScrollContentStyle,
} from '../../components/layout/useContentStyle';
import { useAppStore } from '../../hooks/useAppStore';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFocusedValue } from '../../hooks/useRetainedValue';
import { formatInteger } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/text';
import { ArchiveEmptyMessage } from './ArchiveEmptyMessage';
import { ArchiveFilters } from './ArchiveFilters';
import { ArchiveRow } from './ArchiveRow';
import { ArchiveTableHeader } from './ArchiveRowContent';

// In screen heights. The default of 21 renders too many rows per keystroke.
const LIST_WINDOW_SIZE = 5;

export const ArchiveScreen = observer(function ArchiveScreen(): ReactNode {
  const { archive, records } = useAppStore();
  const { isWide, isShort } = useAppTheme();
  const navigation = useNavigation();
  const contentStyle = useContentStyle('full');
  const { entries, countByState } = useFocusedValue(() => ({
    entries: archive.visibleEntries,
    countByState: archive.matches.countByState,
  }));

  const listRef = useRef<FlatList>(null);
  const { searchText, selectedStates, stationId, order } = archive;
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, selectedStates, stationId, order]);

  const swipedRowRef = useRef<Swipeable>(null);
  useEffect(
    () => navigation.addListener('blur', () => swipedRowRef.current?.close()),
    [navigation],
  );

  // On a short screen the filters scroll away, to leave room for the rows.
  const filters = archive.totalCount > 0 && (
    <ArchiveFilters countByState={countByState} resultCount={entries.length} />
  );

  return (
    <TabLayout
      title="Archive"
      subtitle={joinDetails(
        `${formatInteger(archive.activeCount)} active`,
        records.historyStatus === 'ready' &&
          `${formatInteger(archive.retiredCount)} retired`,
      )}
      action={
        <IconButton
          label="Add die"
          icon="add"
          variant="primary"
          onPress={() => navigation.navigate('DieForm', {})}
        />
      }
    >
      {!isShort && <View style={contentStyle}>{filters}</View>}
      <FlatList
        ref={listRef}
        testID="archive-list"
        data={entries}
        keyExtractor={({ die }) => die.id}
        renderItem={({ item, index }) => (
          <ArchiveRow
            entry={item}
            swipedRowRef={swipedRowRef}
            isFirst={index === 0 && !isWide}
            isLast={index === entries.length - 1}
          />
        )}
        windowSize={LIST_WINDOW_SIZE}
        keyboardShouldPersistTaps="handled"
        removeClippedSubviews={false}
        contentContainerStyle={useScrollContentStyle('full')}
        ListHeaderComponent={
          <>
            {isShort && filters}
            {isWide && entries.length > 0 && <ArchiveTableHeader />}
          </>
        }
        ListEmptyComponent={<ArchiveEmptyMessage />}
      />
    </TabLayout>
  );
});
