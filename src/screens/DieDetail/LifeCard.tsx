import { upperFirst } from 'lodash-es';
import { observer } from 'mobx-react-lite';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { LifeBar } from '../../components/LifeBar';
import { Notice } from '../../components/Notice';
import { RiskChip } from '../../components/RiskChip';
import { SecondaryText, Typography } from '../../components/Typography';
import { OverloadNotice } from '../../components/wearNotices';
import { formatRetirementReason, WINDOW_LABELS } from '../../data/labels';
import {
  formatReadingAge,
  formatRunOutEstimate,
  getDisplayState,
  getReadingWarning,
} from '../../data/lifeLabels';
import type { DieSnapshot } from '../../domain/dieLife';
import { findReplacingChange, getAchievedPct } from '../../domain/dieLifecycle';
import type { Die, RetiredDie } from '../../domain/records';
import { useAppStore } from '../../hooks/useAppStore';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { DisplayState } from '../../theme/stateAppearance';
import { formatInteger } from '../../utils/numberFormat';
import { joinDetails } from '../../utils/text';
import { formatDayAndTime } from '../../utils/timeFormat';

const WINDOW_NOTICES = {
  thisShift: { title: 'Change this shift', tone: 'critical' },
  nextShift: { title: 'Change next shift', tone: 'warning' },
  later: { title: 'Change later', tone: 'neutral' },
} as const;

interface LifeCardProps {
  die: Die;
  state: DisplayState;
  figure: string;
  figureLabel: string;
  usedPct: number;
  consumedEq: number;
}

const LifeCard = observer(function LifeCard({
  die,
  state,
  figure,
  figureLabel,
  usedPct,
  consumedEq,
  children,
}: PropsWithChildren<LifeCardProps>): ReactNode {
  const station = useAppStore().stations.findStation(die.stationId);
  const { isNarrow } = useAppTheme();
  const narrowVariant =
    figure.length > '9,999,999'.length ? 'metricValue' : 'counter';
  return (
    <Card>
      <Column gap="sm">
        <Row wrap justify="space-between">
          <SecondaryText>
            {joinDetails(station?.name, die.material)}
          </SecondaryText>
          <RiskChip state={state} />
        </Row>
        <Row wrap accessible align="baseline">
          <Typography variant={isNarrow ? narrowVariant : 'display'}>
            {figure}
          </Typography>
          <SecondaryText variant="body">{figureLabel}</SecondaryText>
        </Row>
        <LifeBar pct={usedPct} state={state} size="hero" />
        <Row wrap justify="space-between">
          <Typography variant="label">
            {formatInteger(usedPct)}% used
          </Typography>
          <SecondaryText>
            {formatInteger(consumedEq)} of {formatInteger(die.nominalStrokes)}{' '}
            eq. strokes
          </SecondaryText>
        </Row>
      </Column>
      {children}
    </Card>
  );
});

export const ActiveLifeCard = observer(function ActiveLifeCard({
  snapshot: { die, readings, life },
}: {
  snapshot: DieSnapshot;
}): ReactNode {
  const now = useAppStore().clock.getNow();
  const warning = getReadingWarning(life);
  const estimate = upperFirst(
    formatRunOutEstimate(life, now, 'runs out about'),
  );
  const age = formatReadingAge(readings, now);

  return (
    <LifeCard
      die={die}
      state={getDisplayState(life)}
      figure={formatInteger(life.remaining)}
      figureLabel="strokes left"
      usedPct={life.usedPct}
      consumedEq={life.consumedEq}
    >
      {life.mayBeWornOut ? (
        <Notice
          tone="critical"
          title={estimate}
          message={`Window as last calculated: ${WINDOW_LABELS[life.window]}`}
        />
      ) : (
        <Notice
          {...WINDOW_NOTICES[life.window]}
          icon="swap-horizontal-outline"
          message={joinDetails(estimate, !warning && age)}
        />
      )}
      {warning !== undefined && (
        <Notice
          tone="warning"
          icon="time-outline"
          title={warning}
          message={
            life.isClockBehind
              ? 'This die’s latest record is dated after the time on this device.'
              : `${upperFirst(age)}. The strokes since then are not counted.`
          }
        />
      )}
      <OverloadNotice tonnage={die.tonnage} ratedTonnage={die.ratedTonnage} />
    </LifeCard>
  );
});

export const RetiredLifeCard = observer(function RetiredLifeCard({
  die,
}: {
  die: RetiredDie;
}): ReactNode {
  const { records, clock } = useAppStore();
  const change = findReplacingChange(records.history.listChanges(die.id));
  const achievedPct = getAchievedPct(die, change);

  return (
    <LifeCard
      die={die}
      state="retired"
      figure={`${formatInteger(achievedPct)}%`}
      figureLabel="achieved"
      usedPct={achievedPct}
      consumedEq={change?.achievedEq ?? die.consumedEq}
    >
      <Notice
        tone="neutral"
        icon="archive-outline"
        title="Out of service"
        message={joinDetails(
          formatRetirementReason(change?.reason),
          formatDayAndTime(die.retiredAt, clock.getNow()),
        )}
      />
    </LifeCard>
  );
});
