import type { DieLife, Risk } from './dieLife';

export interface LineStatus {
  risk: Risk;
  criticalCount: number;
  watchCount: number;
  thisShiftCount: number;
  nextShiftCount: number;
  overdueCount: number;
  mayBeWornOutCount: number;
  isClockBehind: boolean;
}

function classifyLineRisk(lives: readonly DieLife[]): Risk {
  if (lives.some((life) => life.risk === 'critical')) {
    return 'critical';
  }
  // While the clock is behind, no reading becomes overdue, so 'healthy' cannot
  // be trusted.
  const needsAttention = lives.some(
    (life) => life.risk === 'watch' || life.isOverdue || life.isClockBehind,
  );
  return needsAttention ? 'watch' : 'healthy';
}

export function calculateLineStatus(lives: readonly DieLife[]): LineStatus {
  const countLives = (predicate: (life: DieLife) => boolean): number =>
    lives.filter(predicate).length;

  return {
    risk: classifyLineRisk(lives),
    criticalCount: countLives((life) => life.risk === 'critical'),
    watchCount: countLives((life) => life.risk === 'watch'),
    thisShiftCount: countLives((life) => life.window === 'thisShift'),
    nextShiftCount: countLives((life) => life.window === 'nextShift'),
    overdueCount: countLives((life) => life.isOverdue),
    mayBeWornOutCount: countLives((life) => life.mayBeWornOut),
    isClockBehind: lives.some((life) => life.isClockBehind),
  };
}
