import { upperFirst } from 'lodash-es';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardSegment } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { LifeBar } from '../../components/LifeBar';
import {
  ReadingWarning,
  RunOutEstimate,
  WindowLabel,
} from '../../components/LifeText';
import { RiskChip } from '../../components/RiskChip';
import { SecondaryText, Typography } from '../../components/Typography';
import { formatReadingAge, getDisplayState } from '../../data/lifeLabels';
import type { DieSnapshot } from '../../domain/dieLife';
import { useAppStore } from '../../hooks/useAppStore';
import { createStyleHook } from '../../hooks/useAppTheme';
import { borderWidth, sizes, spacing } from '../../theme/tokens';
import { formatInteger } from '../../utils/numberFormat';
import { PulseRowFrame } from './PulseRowFrame';

/** An active die on a phone. */
export const PulseCard = observer(function PulseCard({
  snapshot,
}: {
  snapshot: DieSnapshot;
}): ReactNode {
  const now = useAppStore().clock.getNow();
  const styles = useStyles();
  const { die, station, readings, life } = snapshot;
  const state = getDisplayState(life);

  return (
    <CardSegment
      isFirst
      isLast
      style={[styles.card, state === 'critical' && styles.critical]}
    >
      <PulseRowFrame snapshot={snapshot}>
        <View style={styles.header}>
          <View style={styles.identity}>
            <Row wrap>
              <Typography variant="dieCode">{die.code}</Typography>
              <RiskChip state={state} />
            </Row>
            <SecondaryText numberOfLines={2}>{station.name}</SecondaryText>
          </View>
          <View style={styles.remaining}>
            <Typography variant="metricValue">
              {formatInteger(life.remaining)}
            </Typography>
            <SecondaryText variant="caption">strokes left</SecondaryText>
          </View>
        </View>
        <Column gap="sm" style={styles.details}>
          <LifeBar pct={life.usedPct} state={state} size="medium" />
          <View>
            <SecondaryText>
              <WindowLabel life={life} />
              {life.mayBeWornOut ? '\n' : ' · '}
              <RunOutEstimate life={life} />
            </SecondaryText>
            <SecondaryText>
              {upperFirst(formatReadingAge(readings, now))}
            </SecondaryText>
            <ReadingWarning life={life} />
          </View>
        </Column>
      </PulseRowFrame>
    </CardSegment>
  );
});

const useStyles = createStyleHook(({ colors, isNarrow }) => ({
  card: { marginBottom: spacing.md, padding: borderWidth.thin },
  critical: {
    borderWidth: borderWidth.thick,
    borderColor: colors.critical,
    padding: 0,
  },
  header: {
    flexDirection: isNarrow ? 'column' : 'row',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  identity: { flex: isNarrow ? undefined : 1 },
  remaining: isNarrow
    ? {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: spacing.sm,
      }
    : { alignItems: 'flex-end' },
  details: {
    paddingLeft: spacing.lg,
    paddingRight: sizes.touchTarget + spacing.xl,
    paddingBottom: spacing.md,
  },
}));
