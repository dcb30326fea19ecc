// The texts about an active die that the Pulse and Archive rows share.
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { WINDOW_LABELS } from '../data/labels';
import { formatRunOutEstimate, getReadingWarning } from '../data/lifeLabels';
import type { DieLife, DieSnapshot } from '../domain/dieLife';
import { useAppStore } from '../hooks/useAppStore';
import { joinDetails } from '../utils/text';
import { formatAge } from '../utils/timeFormat';
import { Row } from './Flex';
import { Icon } from './Icon';
import { SecondaryText, Typography } from './Typography';

interface LifeProps {
  life: DieLife;
}

export function WindowLabel({
  life,
  variant = 'label',
}: LifeProps & { variant?: 'label' | 'bodyStrong' }): ReactNode {
  const color = life.window === 'thisShift' ? 'criticalText' : 'textPrimary';
  return (
    <Typography variant={variant} color={color}>
      {WINDOW_LABELS[life.window]}
    </Typography>
  );
}

export const RunOutEstimate = observer(function RunOutEstimate({
  life,
}: LifeProps): ReactNode {
  const estimate = formatRunOutEstimate(life, useAppStore().clock.getNow());
  return life.mayBeWornOut ? (
    <Typography variant="label" color="criticalText">
      {estimate}
    </Typography>
  ) : (
    <SecondaryText>{estimate}</SecondaryText>
  );
});

/** The overdue or clock warning, if any, with the age of `takenAt` if given. */
export const ReadingWarning = observer(function ReadingWarning({
  life,
  takenAt,
}: LifeProps & { takenAt?: string }): ReactNode {
  const { clock } = useAppStore();
  const warning = getReadingWarning(life);
  if (!warning) {
    return null;
  }
  const age = life.isOverdue && takenAt && formatAge(takenAt, clock.getNow());
  return (
    <Row gap="xs">
      <Icon name="time-outline" size="small" color="watchText" />
      <Typography variant="label" color="watchText">
        {joinDetails(warning, age)}
      </Typography>
    </Row>
  );
});

/** The "Last reading" cell of a table row. */
export const LastReading = observer(function LastReading({
  snapshot,
}: {
  snapshot: DieSnapshot;
}): ReactNode {
  const now = useAppStore().clock.getNow();
  const latest = snapshot.readings.at(-1);
  return (
    <>
      <Typography>
        {latest ? formatAge(latest.takenAt, now) : 'No reading yet'}
      </Typography>
      <ReadingWarning life={snapshot.life} />
    </>
  );
});
