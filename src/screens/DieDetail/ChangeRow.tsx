import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Column, Row } from '../../components/Flex';
import { SecondaryText, Typography } from '../../components/Typography';
import { REASON_LABELS } from '../../data/labels';
import type { Change, Die } from '../../domain/records';
import { roundDown } from '../../domain/tolerance';
import { useAppStore } from '../../hooks/useAppStore';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { spacing } from '../../theme/tokens';
import { formatInteger } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/text';
import { formatDayAndTime } from '../../utils/timeFormat';

export const ChangeRow = observer(function ChangeRow({
  change,
}: {
  change: Change;
}): ReactNode {
  const now = useAppStore().clock.getNow();
  const outcome = change.newDieId === null ? 'refitted' : 'replaced';
  return (
    <Column accessible style={styles.row}>
      <Row wrap justify="space-between">
        <Typography variant="bodyStrong">
          {joinDetails(REASON_LABELS[change.reason], outcome)}
        </Typography>
        <Typography>{formatInteger(change.downtimeMin)} min</Typography>
      </Row>
      <SecondaryText>
        {joinDetails(
          formatDayAndTime(change.changedAt, now),
          change.setter,
          `at ${formatInteger(roundDown(change.achievedPct))}%`,
        )}
      </SecondaryText>
    </Column>
  );
});

/** Renders nothing when `change` can no longer be undone. */
export const UndoChangeButton = observer(function UndoChangeButton({
  die,
  change,
}: {
  die: Die;
  change: Change;
}): ReactNode {
  const { changes, dies, feedback } = useAppStore();
  const runAction = useGuardedAction();
  if (changes.findUndoConflict(change)) {
    return null;
  }

  const undoChange = async (): Promise<void> => {
    const replacement =
      change.newDieId === null ? undefined : dies.findDie(change.newDieId);
    const sentences = [
      `The change “${REASON_LABELS[change.reason]}” by ${change.setter} will be deleted.`,
      replacement && `The new die ${replacement.code} will be removed.`,
      change.newDieId !== null && `${die.code} will be active again.`,
      'Its readings stay.',
    ];
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Undo this change?',
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: 'Undo change',
    });
    if (isConfirmed) {
      await changes.undoChange(change);
      feedback.showSuccess('Change undone');
    }
  };

  return (
    <ActionButton
      label="Undo"
      accessibleName="Undo latest change"
      icon="arrow-undo-outline"
      variant="plain"
      size="small"
      onPress={() => runAction(undoChange)}
    />
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
