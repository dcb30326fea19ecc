import { observer } from 'mobx-react-lite';
import { type ReactNode, useMemo } from 'react';
import { FlatList } from 'react-native';
import { CardSegment } from '../../components/Card';
import { StackLayout } from '../../components/layout/ScreenLayout';
import { useScrollContentStyle } from '../../components/layout/useContentStyle';
import { LoadNotice } from '../../components/LoadNotice';
import { MessageView } from '../../components/MessageView';
import { ReadingRow } from '../../components/ReadingRow';
import { listConsumptionSteps } from '../../domain/consumption';
import { useAppStore } from '../../hooks/useAppStore';
import { useDieReadings } from '../../hooks/useDieReadings';
import type { ScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/text';

export const ReadingHistoryScreen = observer(function ReadingHistoryScreen({
  route,
}: ScreenProps<'ReadingHistory'>): ReactNode {
  const { dieId } = route.params;
  const die = useAppStore().dies.findDie(dieId);
  const { status, readings, reloadReadings } = useDieReadings(dieId);
  const steps = useMemo(
    () => listConsumptionSteps(readings).reverse(),
    [readings],
  );

  return (
    <StackLayout title={joinDetails('Readings', die?.code)}>
      <FlatList
        data={steps}
        keyExtractor={({ reading }) => reading.id}
        initialNumToRender={20}
        removeClippedSubviews={false}
        contentContainerStyle={useScrollContentStyle('form')}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === steps.length - 1}
          >
            <ReadingRow step={item} />
          </CardSegment>
        )}
        ListEmptyComponent={
          status === 'ready' ? (
            <MessageView
              icon="speedometer-outline"
              title="No readings"
              message="Go back to the die to add one."
            />
          ) : (
            <LoadNotice
              status={status}
              subject="readings"
              onRetry={reloadReadings}
            />
          )
        }
      />
    </StackLayout>
  );
});
