import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useMemo } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Card, ListCard } from '../../components/Card';
import { LoadNotice } from '../../components/LoadNotice';
import { ReadingRow } from '../../components/ReadingRow';
import { SecondaryText } from '../../components/Typography';
import { listConsumptionSteps } from '../../domain/consumption';
import type { Die } from '../../domain/records';
import { useDieReadings } from '../../hooks/useDieReadings';
import { formatInteger } from '../../utils/numberFormat';
import { LifeChartCard } from './LifeChartCard';

const VISIBLE_READING_COUNT = 3;

/** Life used over time, and the latest readings. */
export const ReadingCards = observer(function ReadingCards({
  die,
}: {
  die: Die;
}): ReactNode {
  const navigation = useNavigation();
  const { status, readings, reloadReadings } = useDieReadings(die.id);
  const steps = useMemo(() => listConsumptionSteps(readings), [readings]);

  if (steps.length === 0) {
    return (
      <Card title="Readings">
        <LoadNotice
          status={status}
          subject="readings"
          onRetry={reloadReadings}
        />
        {status === 'ready' && (
          <SecondaryText>
            {die.status === 'active'
              ? 'No readings yet. Add the counter value to start tracking wear.'
              : 'No readings were recorded.'}
          </SecondaryText>
        )}
      </Card>
    );
  }

  const allLabel = `All ${formatInteger(steps.length)}`;
  return (
    <>
      <LifeChartCard die={die} steps={steps} />
      <ListCard
        title="Readings"
        action={
          steps.length > VISIBLE_READING_COUNT && (
            <ActionButton
              label={allLabel}
              accessibleName={`${allLabel} readings`}
              trailingIcon="chevron-forward"
              variant="plain"
              size="small"
              onPress={() =>
                navigation.navigate('ReadingHistory', { dieId: die.id })
              }
            />
          )
        }
      >
        {steps
          .slice(-VISIBLE_READING_COUNT)
          .reverse()
          .map((step) => (
            <ReadingRow key={step.reading.id} step={step} />
          ))}
      </ListCard>
    </>
  );
});
