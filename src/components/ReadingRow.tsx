import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ConsumptionStep } from '../domain/consumption';
import { useAppStore } from '../hooks/useAppStore';
import { useGuardedAction } from '../hooks/useGuardedAction';
import { sizes, spacing } from '../theme/tokens';
import { formatFactor, formatInteger } from '../utils/numberFormat';
import { joinDetails } from '../utils/text';
import { formatDayAndTime } from '../utils/timeFormat';
import { IconButton } from './ActionButton';
import { Column, Row } from './Flex';
import { SecondaryText, Typography } from './Typography';

/** One reading. The latest reading of an active die can be deleted. */
export const ReadingRow = observer(function ReadingRow({
  step: { reading, addedStrokes },
}: {
  step: ConsumptionStep;
}): ReactNode {
  const { records, readings, feedback, clock } = useAppStore();
  const runAction = useGuardedAction();
  const activeReadings = records.readingsByDieId.get(reading.dieId);
  const counterText = formatInteger(reading.counter);
  const timeText = formatDayAndTime(reading.takenAt, clock.getNow());

  const deleteReading = async (): Promise<void> => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Delete this reading?',
      message: `The reading of ${counterText} (${timeText}) will be deleted, and the die’s life calculated without it.`,
      confirmLabel: 'Delete reading',
    });
    if (isConfirmed) {
      await readings.deleteLatestReading(reading);
      feedback.showSuccess('Reading deleted');
    }
  };

  return (
    <Row gap="xs" style={styles.row}>
      <Column fill accessible>
        <Row wrap justify="space-between">
          <Typography variant="bodyStrong">{counterText}</Typography>
          <Typography>+{formatInteger(addedStrokes)}</Typography>
        </Row>
        <Row wrap justify="space-between">
          <SecondaryText>
            {joinDetails(timeText, reading.segmentStart && 'new count')}
          </SecondaryText>
          <SecondaryText variant="caption">
            at {formatFactor(reading.wearFactor)}
          </SecondaryText>
        </Row>
      </Column>
      {activeReadings && (
        <View style={styles.action}>
          {activeReadings.at(-1) === reading && (
            <IconButton
              label="Delete latest reading"
              icon="trash-outline"
              onPress={() => runAction(deleteReading)}
            />
          )}
        </View>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  action: { width: sizes.touchTarget, marginRight: -spacing.md },
});
