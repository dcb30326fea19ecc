import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/ActionButton';
import { Column, Row } from '../../components/Flex';
import { SecondaryText, Typography } from '../../components/Typography';
import { formatNoteByline } from '../../data/labels';
import type { FloorNote } from '../../domain/records';
import { useAppStore } from '../../hooks/useAppStore';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { spacing } from '../../theme/tokens';

export const NoteRow = observer(function NoteRow({
  note,
}: {
  note: FloorNote;
}): ReactNode {
  const { notes, feedback, clock } = useAppStore();
  const runAction = useGuardedAction();
  const byline = formatNoteByline(note, clock.getNow());

  const deleteNote = async (): Promise<void> => {
    const isConfirmed = await feedback.requestConfirmation({
      title: 'Delete this note?',
      message: `“${note.text}”`,
      confirmLabel: 'Delete note',
    });
    if (isConfirmed) {
      await notes.deleteNote(note);
      feedback.showSuccess('Note deleted');
    }
  };

  return (
    <Row testID="note-row" gap="xs" style={styles.row}>
      <Column fill accessible>
        <Typography>{note.text}</Typography>
        <SecondaryText>{byline}</SecondaryText>
      </Column>
      <IconButton
        label={`Delete note, ${byline}`}
        icon="trash-outline"
        onPress={() => runAction(deleteNote)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
});
