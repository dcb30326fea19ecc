import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { CardSegment } from '../../components/Card';
import { DieTableHeader, DieTableRow } from '../../components/DieTable';
import {
  LastReading,
  RunOutEstimate,
  WindowLabel,
} from '../../components/LifeText';
import { Typography } from '../../components/Typography';
import { getDisplayState } from '../../data/lifeLabels';
import type { DieSnapshot } from '../../domain/dieLife';
import { useAppTheme } from '../../hooks/useAppTheme';
import { columnWidths, sizes } from '../../theme/tokens';
import { formatInteger } from '../../utils/numberFormat';
import { PulseRowFrame } from './PulseRowFrame';

const COLUMN_TITLES = {
  die: 'Die',
  state: 'Risk',
  life: 'Life used',
  figure: 'Strokes left',
  window: 'Change window',
  detail: 'Last reading',
};

/** Reserves the column that the reading button overlays. */
function ButtonSpacer(): ReactNode {
  const { isExtraWide, scale } = useAppTheme();
  const width = isExtraWide
    ? columnWidths.readingButton * scale
    : sizes.touchTarget;
  return <View style={{ width }} />;
}

export function PulseTableHeader(): ReactNode {
  return (
    <DieTableHeader titles={COLUMN_TITLES}>
      <ButtonSpacer />
    </DieTableHeader>
  );
}

const PulseCells = memo(function PulseCells({
  snapshot,
}: {
  snapshot: DieSnapshot;
}): ReactNode {
  const { isExtraWide } = useAppTheme();
  const { die, station, life } = snapshot;
  return (
    <PulseRowFrame snapshot={snapshot}>
      <DieTableRow
        code={die.code}
        description={station.name}
        state={getDisplayState(life)}
        usedPct={life.usedPct}
        figure={
          <Typography variant={isExtraWide ? 'metricValue' : 'dieCode'}>
            {formatInteger(life.remaining)}
          </Typography>
        }
        window={
          <>
            <WindowLabel life={life} variant="bodyStrong" />
            <RunOutEstimate life={life} />
          </>
        }
        detail={<LastReading snapshot={snapshot} />}
      >
        <ButtonSpacer />
      </DieTableRow>
    </PulseRowFrame>
  );
});

/** An active die on a tablet. A change of position does not render its cells. */
export function PulseTableRow({
  snapshot,
  isLast,
}: {
  snapshot: DieSnapshot;
  isLast: boolean;
}): ReactNode {
  return (
    <CardSegment isFirst={false} isLast={isLast}>
      <PulseCells snapshot={snapshot} />
    </CardSegment>
  );
}
