import type { ReactNode } from 'react';
import { createStyleHook } from '../hooks/useAppTheme';
import { sizes, spacing } from '../theme/tokens';
import { joinNameParts } from '../utils/text';
import { ListCard } from './Card';
import { Column, Row } from './Flex';
import { FullScreenModal } from './FullScreenModal';
import { Icon } from './Icon';
import { SheetLayout } from './layout/SheetLayout';
import { TouchTarget } from './TouchTarget';
import { SecondaryText, Typography } from './Typography';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
  beforeOptions?: ReactNode;
  afterOptions?: ReactNode;
}

/** A modal sheet for one choice from a list. It closes after a choice. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
  beforeOptions,
  afterOptions,
}: OptionSheetProps<Value>): ReactNode {
  const styles = useStyles();

  const renderOption = (
    option: SheetOption<Value>,
    index: number,
  ): ReactNode => {
    const isSelected = option.value === value;
    return (
      <TouchTarget
        key={index}
        role="radio"
        label={joinNameParts(option.label, option.detail)}
        aria-checked={isSelected}
        onPress={() => {
          onSelect(option.value);
          onClose();
        }}
        style={[styles.option, isSelected && styles.selected]}
      >
        <Row gap="md">
          <Column fill>
            <Typography variant={isSelected ? 'bodyStrong' : 'body'}>
              {option.label}
            </Typography>
          </Column>
          {option.detail !== undefined && (
            <SecondaryText>{option.detail}</SecondaryText>
          )}
          {isSelected && <Icon name="checkmark" />}
        </Row>
      </TouchTarget>
    );
  };

  return (
    <FullScreenModal label={title} onRequestClose={onClose}>
      <SheetLayout title={title} onClose={onClose}>
        {beforeOptions}
        {options.length > 0 && <ListCard>{options.map(renderOption)}</ListCard>}
        {afterOptions}
      </SheetLayout>
    </FullScreenModal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  option: {
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  selected: { backgroundColor: colors.accentTint },
}));
