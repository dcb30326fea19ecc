import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Flex';
import { RiskChip } from '../../components/RiskChip';
import { SecondaryText, Typography } from '../../components/Typography';
import { getDisplayState } from '../../data/lifeLabels';
import type { DieLife, DieSnapshot } from '../../domain/dieLife';
import { spacing } from '../../theme/tokens';
import { formatInteger } from '../../utils/numberFormat';

interface OutgoingDieCardProps {
  snapshot: DieSnapshot;
  /** The life including the typed final counter. */
  life: DieLife;
}

export function OutgoingDieCard({
  snapshot,
  life,
}: OutgoingDieCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between">
        <Typography variant="dieCode">{snapshot.die.code}</Typography>
        <RiskChip state={getDisplayState(life)} />
      </Row>
      <SecondaryText>
        {snapshot.station.name} · achieved {formatInteger(life.usedPct)}% of
        nominal
      </SecondaryText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingVertical: spacing.md },
});
