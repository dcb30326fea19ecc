import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { STATE_LABELS } from '../data/labels';
import { useAppTheme } from '../hooks/useAppTheme';
import { type DisplayState, stateAppearance } from '../theme/stateAppearance';
import { radius, spacing } from '../theme/tokens';
import { Row } from './Flex';
import { Icon } from './Icon';
import { Typography } from './Typography';

/** A die's state as colour, icon and word. */
export function RiskChip({ state }: { state: DisplayState }): ReactNode {
  const { colors } = useAppTheme();
  const { icon, tint, text } = stateAppearance[state];
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} size="small" color={text} />
      <Typography variant="chip" color={text}>
        {STATE_LABELS[state]}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    borderRadius: radius.full,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
