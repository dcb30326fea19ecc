import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { TabLayout } from '../../components/layout/ScreenLayout';
import { useScrollContentStyle } from '../../components/layout/useContentStyle';
import { MessageView } from '../../components/MessageView';
import type { DieSnapshot } from '../../domain/dieLife';
import type { ShiftPeriod } from '../../domain/shiftCalendar';
import { formatShiftRange } from '../../domain/shiftPattern';
import { useAppStore } from '../../hooks/useAppStore';
import { useAppTheme } from '../../hooks/useAppTheme';
import { formatHoursAndMinutes } from '../../utils/timeFormat';
import { MINUTE_MS } from '../../utils/timeUnits';
import { LineBanner } from './LineBanner';
import { HandoverNote, NotesButton } from './NoteLinks';
import { PulseCard } from './PulseCard';
import { PulseTableHeader, PulseTableRow } from './PulseTable';

function listShiftPhrases(
  { shift, startMs, endMs }: ShiftPeriod,
  now: Date,
): string[] {
  const formatTimeUntil = (timeMs: number): string =>
    formatHoursAndMinutes(Math.ceil((timeMs - now.getTime()) / MINUTE_MS));
  const range = formatShiftRange(shift);
  return now.getTime() < startMs
    ? ['Between shifts', `${range} starts in ${formatTimeUntil(startMs)}`]
    : [`Shift ${range}`, `${formatTimeUntil(endMs)} left`];
}

export const PulseScreen = observer(function PulseScreen(): ReactNode {
  const { life, shifts, clock, archive } = useAppStore();
  const { isWide, isNarrow } = useAppTheme();
  const navigation = useNavigation();
  const listRef = useRef<FlatList>(null);
  useScrollToTop(listRef);
  const { snapshots } = life;
  const shiftPhrases = listShiftPhrases(shifts.currentShift, clock.getNow());
  const hasDies = snapshots.length > 0;

  const renderRow = ({
    item,
    index,
  }: ListRenderItemInfo<DieSnapshot>): ReactElement =>
    isWide ? (
      <PulseTableRow snapshot={item} isLast={index === snapshots.length - 1} />
    ) : (
      <PulseCard snapshot={item} />
    );

  return (
    <TabLayout
      title="Pulse"
      subtitle={shiftPhrases.join(isNarrow ? '\n' : ' · ')}
      action={
        <>
          {isWide && <HandoverNote />}
          <NotesButton />
        </>
      }
    >
      <FlatList
        ref={listRef}
        data={snapshots}
        keyExtractor={({ die }) => die.id}
        renderItem={renderRow}
        removeClippedSubviews={false}
        contentContainerStyle={useScrollContentStyle('full')}
        ListHeaderComponent={
          <>
            {hasDies && <LineBanner />}
            {!isWide && <HandoverNote />}
            {hasDies && isWide && <PulseTableHeader />}
          </>
        }
        ListEmptyComponent={
          <MessageView
            title={archive.retiredCount > 0 ? 'No active dies' : 'No dies yet'}
            message="Add a die to see how many strokes it has left and when to change it."
            action={{
              label: 'Add a die',
              icon: 'add',
              onPress: () => navigation.navigate('DieForm', {}),
            }}
          />
        }
      />
    </TabLayout>
  );
});
