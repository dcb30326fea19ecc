import { clamp } from 'lodash-es';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { SecondaryText, Typography } from '../../components/Typography';
import type { Die } from '../../domain/records';
import {
  calculateWearFactors,
  FACTOR_NAMES,
  type FactorName,
  findCostliestFactor,
} from '../../domain/wearFactors';
import { createStyleHook } from '../../hooks/useAppTheme';
import {
  barHeights,
  borderWidth,
  columnWidths,
  radius,
  spacing,
} from '../../theme/tokens';
import { formatDecimal, formatFactor } from '../../utils/numberFormat';

const FACTOR_LABELS: Record<FactorName, string> = {
  load: 'Load',
  lubrication: 'Lubrication',
  hardness: 'Hardness',
  heat: 'Heat',
};

export function formatFactorInputs(die: Die): Record<FactorName, string> {
  return {
    load: `${formatDecimal(die.tonnage)} of ${formatDecimal(die.ratedTonnage)} t`,
    lubrication: `Grade ${die.lubeGrade} of 5`,
    hardness: `${formatDecimal(die.dieHardnessHRC)} / ${formatDecimal(die.wireHardnessHRC)} HRC`,
    heat: `${formatDecimal(die.temperatureC)} °C`,
  };
}

/** A logarithmic bar from ×0.5 to ×2 that grows from ×1 at its centre. */
function FactorBar({ factor }: { factor: number }): ReactNode {
  const styles = useStyles();
  const fillWidth: ViewStyle = {
    width: `${clamp(Math.abs(Math.log2(factor)), 0, 1) * 50}%`,
  };
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.fill,
          factor > 1 ? styles.adverse : styles.favourable,
          fillWidth,
        ]}
      />
      <View style={styles.centreMark} />
    </View>
  );
}

export function FactorCard({ die }: { die: Die }): ReactNode {
  const styles = useStyles();
  const factors = calculateWearFactors(die);
  const costliestName = findCostliestFactor(factors);
  const inputs = formatFactorInputs(die);

  return (
    <Card>
      <View>
        <Typography variant="heading">What wears this die</Typography>
        <SecondaryText>
          {costliestName
            ? `${FACTOR_LABELS[costliestName]} costs it the most life.`
            : 'No condition shortens its life.'}
        </SecondaryText>
      </View>
      {FACTOR_NAMES.map((name) => (
        <Row key={name} accessible>
          <View style={styles.label}>
            <Typography variant="label">{FACTOR_LABELS[name]}</Typography>
            <SecondaryText variant="caption">{inputs[name]}</SecondaryText>
          </View>
          <FactorBar factor={factors[name]} />
          <Typography variant="bodyStrong" align="right" style={styles.value}>
            {formatFactor(factors[name])}
          </Typography>
        </Row>
      ))}
      <Divider />
      <Column accessible>
        <Row justify="space-between">
          <Typography variant="bodyStrong">Combined factor</Typography>
          <Typography variant="metricValue" style={styles.value}>
            {formatFactor(factors.combined)}
          </Typography>
        </Row>
        <SecondaryText variant="caption">
          Each stroke counts as {formatFactor(factors.combined, '')} nominal
          strokes.
          {factors.product !== factors.combined &&
            ` That is the model’s limit: the four factors multiply to ${formatFactor(factors.product)}.`}
        </SecondaryText>
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, scale, isNarrow }) => ({
  label: { width: isNarrow ? '46%' : columnWidths.rowLabel * scale },
  value: { flexShrink: 0, minWidth: columnWidths.factorValue * scale },
  track: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: barHeights.thick,
    borderRadius: radius.full,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { position: 'absolute', height: '100%' },
  adverse: { left: '50%', backgroundColor: colors.accent },
  favourable: { right: '50%', backgroundColor: colors.borderStrong },
  centreMark: {
    width: borderWidth.thick,
    height: spacing.lg,
    backgroundColor: colors.textPrimary,
  },
}));
