import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { TouchTarget } from '../../components/TouchTarget';
import { Typography } from '../../components/Typography';
import { STATE_LABELS } from '../../data/labels';
import type { DieState } from '../../domain/archiveEntries';
import { DIE_STATES } from '../../domain/archiveFilter';
import { useAppStore } from '../../hooks/useAppStore';
import { createStyleHook, useAppTheme } from '../../hooks/useAppTheme';
import { stateAppearance } from '../../theme/stateAppearance';
import { borderWidth, radius, spacing } from '../../theme/tokens';
import { formatCount, formatInteger } from '../../utils/numberFormat';

const StateChip = observer(function StateChip({
  state,
  count,
}: {
  state: DieState;
  count: number;
}): ReactNode {
  const { archive, records } = useAppStore();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { icon, solid, tint, text } = stateAppearance[state];
  const isSelected = archive.selectedStates.includes(state);
  const isCountKnown = state !== 'retired' || records.historyStatus === 'ready';
  const color = isSelected ? text : 'textPrimary';
  const selectedColors = {
    borderColor: colors[solid],
    backgroundColor: colors[tint],
  };

  return (
    <TouchTarget
      role="checkbox"
      label={`${STATE_LABELS[state]}, ${isCountKnown ? formatCount(count, 'die') : 'not loaded'}`}
      aria-checked={isSelected}
      onPress={() => archive.toggleState(state)}
      style={[styles.chip, isSelected && [styles.selected, selectedColors]]}
    >
      <Row gap="xs" justify="space-between">
        <Typography variant="dieCode" color={color}>
          {isCountKnown ? formatInteger(count) : '…'}
        </Typography>
        <Icon name={icon} color={solid} />
      </Row>
      <Typography variant="label" color={color}>
        {STATE_LABELS[state]}
      </Typography>
    </TouchTarget>
  );
});

/** The four state filters, each with its live count. */
export function StateChips({
  countByState,
}: {
  countByState: Record<DieState, number>;
}): ReactNode {
  return (
    <View style={useStyles().chips}>
      {DIE_STATES.map((state) => (
        <StateChip key={state} state={state} count={countByState[state]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isNarrow }) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: isNarrow ? spacing.sm : 0,
  },
  // The 'auto' basis gives a five-digit count the width that it needs.
  chip: {
    flexGrow: 1,
    flexBasis: isNarrow ? '40%' : 'auto',
    padding: spacing.sm + borderWidth.thin,
    borderWidth: borderWidth.thin,
    borderRadius: radius.control,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderWidth: borderWidth.thick, padding: spacing.sm },
}));
