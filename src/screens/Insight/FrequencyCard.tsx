import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { MeterBar } from '../../components/MeterBar';
import { Typography } from '../../components/Typography';
import type { StationInsight } from '../../domain/insight';
import { createStyleHook, useAppTheme } from '../../hooks/useAppTheme';
import { columnWidths } from '../../theme/tokens';
import { hasLongNames } from './stationMetrics';

interface FrequencyCardProps {
  rows: StationInsight[];
  style: StyleProp<ViewStyle>;
}

export function FrequencyCard({ rows, style }: FrequencyCardProps): ReactNode {
  const { isNarrow } = useAppTheme();
  const styles = useStyles();
  const maxFrequency = Math.max(...rows.map((row) => row.changesPer1000Hours));
  const nameStyle =
    isNarrow || hasLongNames(rows) ? styles.nameAbove : styles.nameBeside;

  return (
    <Card title="Changes per 1,000 production hours" style={style}>
      <Column gap="md" justify="space-around" style={styles.rows}>
        {rows.map(({ station, changesPer1000Hours }) => (
          <Row key={station.id} wrap accessible>
            <Typography variant="bodySmall" style={nameStyle}>
              {station.name}
            </Typography>
            <Row style={styles.measure}>
              <Column fill>
                <MeterBar pct={(changesPer1000Hours * 100) / maxFrequency} />
              </Column>
              <Typography variant="label" align="right" style={styles.value}>
                {changesPer1000Hours.toFixed(1)}
              </Typography>
            </Row>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const useStyles = createStyleHook(({ scale }) => ({
  rows: { flexGrow: 1 },
  nameAbove: { width: '100%' },
  nameBeside: { width: columnWidths.stationName * scale },
  measure: { flexGrow: 1, flexBasis: '40%' },
  value: { minWidth: columnWidths.percentage * scale },
}));
