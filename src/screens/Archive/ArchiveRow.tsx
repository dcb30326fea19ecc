import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactNode, type RefObject, useRef, useState } from 'react';
import { View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { CardSegment } from '../../components/Card';
import { HAS_NATIVE_ANIMATIONS } from '../../components/EntranceView';
import { Icon } from '../../components/Icon';
import { TouchTarget } from '../../components/TouchTarget';
import { Typography } from '../../components/Typography';
import type { ArchiveEntry } from '../../domain/archiveEntries';
import { useAppStore } from '../../hooks/useAppStore';
import { createStyleHook } from '../../hooks/useAppTheme';
import { useDieDeletion } from '../../hooks/useDieDeletion';
import { columnWidths } from '../../theme/tokens';
import { ArchiveRowContent } from './ArchiveRowContent';
import { formatEntry } from './formatEntry';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

type SwipeState = 'closed' | 'opening' | 'open';

interface ArchiveRowProps {
  entry: ArchiveEntry;
  isFirst: boolean;
  isLast: boolean;
  /** The row that was swiped last. Only one row is open at a time. */
  swipedRowRef: RefObject<Swipeable | null>;
}

/** A die that opens on a tap and reveals Delete on a swipe to the left. */
export const ArchiveRow = observer(function ArchiveRow({
  entry,
  isFirst,
  isLast,
  swipedRowRef,
}: ArchiveRowProps): ReactNode {
  const { stations, clock } = useAppStore();
  const navigation = useNavigation();
  const styles = useStyles();
  const deleteDie = useDieDeletion();
  const swipeableRef = useRef<Swipeable>(null);
  const [swipeState, setSwipeState] = useState<SwipeState>('closed');
  const stationName = stations.findStation(entry.stationId)?.name;
  const texts = formatEntry(entry, stationName, clock.getNow());

  const handleSwipeStart = (): void => {
    if (swipedRowRef.current !== swipeableRef.current) {
      swipedRowRef.current?.close();
    }
    swipedRowRef.current = swipeableRef.current;
    setSwipeState('opening');
  };

  const handlePress = (): void => {
    if (swipeState === 'open') {
      swipeableRef.current?.close();
    } else if (swipeState === 'closed') {
      navigation.navigate('DieDetail', { dieId: entry.die.id });
    }
  };

  const requestDeletion = async (): Promise<void> => {
    await deleteDie(entry.die);
    swipeableRef.current?.close();
  };

  const renderDeleteAction = (): ReactNode => (
    <View style={styles.actionArea}>
      {swipeState !== 'closed' && (
        <TouchTarget
          label={`Delete ${entry.die.code}`}
          onPress={requestDeletion}
          style={styles.deleteButton}
        >
          <Icon name="trash-outline" size="large" color="onDanger" />
          <Typography variant="label" color="onDanger">
            Delete
          </Typography>
        </TouchTarget>
      )}
    </View>
  );

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        touchAction="pan-y"
        useNativeAnimations={HAS_NATIVE_ANIMATIONS}
        renderRightActions={renderDeleteAction}
        onSwipeableOpenStartDrag={handleSwipeStart}
        onSwipeableOpen={() => setSwipeState('open')}
        onSwipeableClose={() => setSwipeState('closed')}
        childrenContainerStyle={styles.foreground}
      >
        <TouchTarget
          testID="archive-row"
          label={texts.accessibleName}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={requestDeletion}
          onPress={handlePress}
        >
          <ArchiveRowContent entry={entry} texts={texts} />
        </TouchTarget>
      </Swipeable>
    </CardSegment>
  );
});

const useStyles = createStyleHook(({ colors, scale }) => ({
  foreground: { backgroundColor: colors.surface },
  actionArea: { width: columnWidths.swipeAction * scale },
  deleteButton: {
    flex: 1,
    alignItems: 'center',
    backgroundColor: colors.dangerSurface,
  },
}));
