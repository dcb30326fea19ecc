import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { OpenDialog } from '../../stores/FeedbackStore';
import { spacing } from '../../theme/tokens';
import { ActionButton } from '../ActionButton';
import { ListCard } from '../Card';
import { Column, Row } from '../Flex';
import { Typography } from '../Typography';

// A repeated tap or click must not answer a question before it can be read.
const INPUT_DELAY_MS = 400;

interface ConfirmationContentProps {
  dialog: OpenDialog;
  onClose: (choiceIndex: number | null) => void;
}

function DialogTable({ rows }: { rows: string[][] }): ReactNode {
  return (
    <ListCard>
      {rows.map((cells, rowIndex) => (
        <Row key={rowIndex} accessible gap="xxs" style={styles.row}>
          {cells.map((cell, columnIndex) => (
            <Typography
              key={columnIndex}
              variant={rowIndex === 0 ? 'label' : 'bodySmall'}
              align={columnIndex === 0 ? 'left' : 'right'}
              style={columnIndex === 0 ? styles.nameCell : styles.valueCell}
            >
              {cell}
            </Typography>
          ))}
        </Row>
      ))}
    </ListCard>
  );
}

/** The message and the buttons of a confirmation dialog. */
export function ConfirmationContent({
  dialog,
  onClose,
}: ConfirmationContentProps): ReactNode {
  const [isInputBlocked, setIsInputBlocked] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(
      () => setIsInputBlocked(false),
      INPUT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, []);
  return (
    <>
      <Typography color="textSecondary">{dialog.message}</Typography>
      {dialog.table && <DialogTable rows={dialog.table} />}
      <Column gap="sm" style={isInputBlocked && styles.blocked}>
        {dialog.choices.map(({ label, variant }, index) => (
          <ActionButton
            key={label}
            label={label}
            variant={variant}
            onPress={() => onClose(index)}
          />
        ))}
        <ActionButton
          label={dialog.cancelLabel ?? 'Cancel'}
          variant="muted"
          onPress={() => onClose(null)}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  blocked: { pointerEvents: 'none' },
  nameCell: { flex: 1.2 },
  valueCell: { flex: 1 },
});
