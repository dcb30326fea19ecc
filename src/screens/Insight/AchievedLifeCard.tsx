import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { Card } from '../../components/Card';
import { ChartFrame } from '../../components/ChartFrame';
import { Column, Row } from '../../components/Flex';
import { SecondaryText, Typography } from '../../components/Typography';
import type { StationInsight } from '../../domain/insight';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { ColorRole } from '../../theme/palettes';
import { barHeights, chartHeights, radius, spacing } from '../../theme/tokens';
import { formatCompact, formatInteger } from '../../utils/numberFormat';
import { chooseBarLayout } from './barLayout';

const TITLE = 'Achieved life against nominal';
// In multiples of the axis font size.
const HORIZONTAL_GROUP_HEIGHT = 3;
// Keeps the last label of a horizontal axis from being clipped.
const AXIS_OVERSHOOT = 1.08;

interface AchievedLifeCardProps {
  rows: StationInsight[];
  style: StyleProp<ViewStyle>;
}

function LegendItem({
  label,
  color,
}: {
  label: string;
  color: ColorRole;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <SecondaryText variant="caption">{label}</SecondaryText>
    </Row>
  );
}

/** Numbers the stations and lists their names below when the names do not fit. */
export function AchievedLifeCard({
  rows,
  style,
}: AchievedLifeCardProps): ReactNode {
  const { fontSize } = useAppTheme().text.caption;
  const [cardWidth, setCardWidth] = useState(0);
  const bars = rows.flatMap(({ station, averageLife }) =>
    averageLife ? [{ name: station.name, ...averageLife }] : [],
  );

  const { names, visibleCount } = chooseBarLayout(
    bars.map(({ name }) => name),
    cardWidth,
    fontSize,
  );
  const isNumbered = names === 'key';
  const isHorizontal = names === 'beside';
  const maxStrokes = Math.max(
    ...bars.flatMap((bar) => [bar.achievedEq, bar.nominalStrokes]),
  );
  const summary = bars.map(
    (bar) =>
      `${bar.name}: ${formatInteger(bar.achievedEq)} of ${formatInteger(bar.nominalStrokes)} strokes`,
  );

  return (
    <Card
      title={TITLE}
      style={style}
      onLayout={({ nativeEvent }) => setCardWidth(nativeEvent.layout.width)}
    >
      {bars.length === 0 ? (
        <SecondaryText>
          Every change in this period refitted the same die. A die’s life is
          counted when a new one replaces it.
        </SecondaryText>
      ) : (
        <>
          <Row wrap gap="md">
            <LegendItem label="Average achieved" color="accent" />
            <LegendItem label="Nominal" color="chartNominalBar" />
          </Row>
          <ChartFrame
            label={summary.join('. ')}
            height={
              isHorizontal
                ? (bars.length + 2) * HORIZONTAL_GROUP_HEIGHT * fontSize
                : chartHeights.bar
            }
            renderChart={(layout) => (
              <BarChart
                {...layout}
                data={bars}
                xKey="name"
                yKeys={['achievedEq', 'nominalStrokes']}
                legend={false}
                barRadius={radius.mark}
                yDomain={
                  isHorizontal ? [0, maxStrokes * AXIS_OVERSHOOT] : undefined
                }
                yTickCount={isHorizontal ? 2 : 3}
                labelStrategy="show"
                orientation={isHorizontal ? 'horizontal' : 'vertical'}
                scrollable={!isHorizontal && bars.length > visibleCount}
                visiblePoints={visibleCount}
                formatXLabel={(name, index) =>
                  String(isNumbered ? index + 1 : name)
                }
                formatYLabel={formatCompact}
              />
            )}
          />
        </>
      )}
      {isNumbered && (
        <Column aria-hidden gap="xs">
          {bars.map(({ name }, index) => (
            <Row key={name} align="flex-start">
              <Typography
                variant="captionStrong"
                align="right"
                style={styles.number}
              >
                {index + 1}
              </Typography>
              <SecondaryText variant="caption">{name}</SecondaryText>
            </Row>
          ))}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: barHeights.hero,
    height: barHeights.hero,
    borderRadius: radius.mark,
  },
  number: { flexShrink: 0, minWidth: spacing.xl },
});
