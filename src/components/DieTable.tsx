// The columns that Pulse and Archive share on a wide screen.
import { mapValues } from 'lodash-es';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, useAppTheme } from '../hooks/useAppTheme';
import type { DisplayState } from '../theme/stateAppearance';
import { columnWidths, spacing } from '../theme/tokens';
import { formatInteger } from '../utils/numberFormat';
import { CardSegment } from './Card';
import { Column, Row } from './Flex';
import { LifeBar } from './LifeBar';
import { RiskChip } from './RiskChip';
import { SecondaryText, Typography } from './Typography';

const COLUMN_NAMES = [
  'die',
  'state',
  'life',
  'figure',
  'window',
  'detail',
] as const;

type ColumnName = (typeof COLUMN_NAMES)[number];

interface DieTableRowProps extends Record<
  'figure' | 'window' | 'detail',
  ReactNode
> {
  code: string;
  description: string;
  state: DisplayState;
  usedPct: number;
}

function TableCells({
  cells,
  children,
}: PropsWithChildren<{ cells: Record<ColumnName, ReactNode> }>): ReactNode {
  const { isExtraWide } = useAppTheme();
  const styles = useStyles();
  const names = COLUMN_NAMES.filter((name) => isExtraWide || name !== 'life');
  return (
    <Row gap="md" style={styles.row}>
      {names.map((name) => (
        <View key={name} style={styles[name]}>
          {cells[name]}
        </View>
      ))}
      {children}
    </Row>
  );
}

/** The header row. `children` follows the last column. */
export function DieTableHeader({
  titles,
  children,
}: PropsWithChildren<{ titles: Record<ColumnName, string> }>): ReactNode {
  const cells = mapValues(titles, (title) => (
    <SecondaryText variant="caption">{title}</SecondaryText>
  ));
  return (
    <CardSegment aria-hidden isFirst isLast={false}>
      <TableCells cells={cells}>{children}</TableCells>
    </CardSegment>
  );
}

/** One die's cells. `children` follows the last column. */
export function DieTableRow({
  code,
  description,
  state,
  usedPct,
  children,
  ...otherCells
}: PropsWithChildren<DieTableRowProps>): ReactNode {
  const styles = useStyles();
  const cells = {
    ...otherCells,
    die: (
      <>
        <Typography variant="dieCode">{code}</Typography>
        <SecondaryText numberOfLines={2}>{description}</SecondaryText>
      </>
    ),
    state: <RiskChip state={state} />,
    life: (
      <Row gap="xs">
        <Column fill>
          <LifeBar pct={usedPct} state={state} />
        </Column>
        <Typography variant="bodySmall" align="right" style={styles.percentage}>
          {state !== 'retired' && `${formatInteger(usedPct)}%`}
        </Typography>
      </Row>
    ),
  };
  return <TableCells cells={cells}>{children}</TableCells>;
}

const useStyles = createStyleHook(({ scale, isExtraWide }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  die: { flex: 1.15 },
  state: { width: columnWidths.riskChip * scale, alignItems: 'flex-start' },
  life: { flex: 1.2 },
  figure: {
    width:
      (isExtraWide ? columnWidths.largeFigure : columnWidths.figure) * scale,
    alignItems: 'flex-end',
    marginRight: spacing.md,
  },
  window: { flex: 1 },
  detail: { flex: 1 },
  percentage: { minWidth: columnWidths.percentage * scale },
}));
