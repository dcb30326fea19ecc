import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { SecondaryText } from '../../components/Typography';
import type { Shift } from '../../domain/records';
import {
  formatShiftRange,
  listShiftGaps,
  parseMinuteOfDay,
} from '../../domain/shiftPattern';
import { createStyleHook } from '../../hooks/useAppTheme';
import { borderWidth, radius, spacing } from '../../theme/tokens';
import { joinList } from '../../utils/text';
import { DAY_MIN } from '../../utils/timeUnits';

const AXIS_LABELS = ['00:00', '12:00', '24:00'];

/** Returns each shift's position today and yesterday, whose end may reach today. */
function listBlockPositions(shifts: Shift[]): ViewStyle[] {
  return shifts.flatMap(({ start, lengthMin }) =>
    [0, -DAY_MIN].map((offsetMin): ViewStyle => ({
      left: `${((parseMinuteOfDay(start) + offsetMin) * 100) / DAY_MIN}%`,
      width: `${(lengthMin * 100) / DAY_MIN}%`,
    })),
  );
}

/** The shifts and their gaps on a 24-hour axis. */
export function DayTimeline({ shifts }: { shifts: Shift[] }): ReactNode {
  const styles = useStyles();
  const gapRanges = listShiftGaps(shifts).map(formatShiftRange);

  return (
    <Card title="Every day">
      <Column aria-hidden gap="xs">
        <View style={styles.track}>
          {listBlockPositions(shifts).map((position, index) => (
            <View key={index} style={[styles.block, position]} />
          ))}
        </View>
        <Row justify="space-between">
          {AXIS_LABELS.map((label) => (
            <SecondaryText key={label} variant="caption">
              {label}
            </SecondaryText>
          ))}
        </Row>
      </Column>
      <SecondaryText>
        {gapRanges.length > 0
          ? `The line stands still ${joinList(gapRanges, 'and')}.`
          : 'The line runs around the clock.'}
      </SecondaryText>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    height: spacing.xl,
    borderRadius: radius.segment,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  block: {
    position: 'absolute',
    height: '100%',
    borderLeftWidth: borderWidth.thin,
    borderRightWidth: borderWidth.thin,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
