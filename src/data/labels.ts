import type { ChangeWindow } from '../domain/changeWindow';
import type { StationRate } from '../domain/forms/stationForm';
import type { ChangeReason, FloorNote } from '../domain/records';
import type { DisplayState } from '../theme/stateAppearance';
import { formatDecimal } from '../utils/numberFormat';
import { joinDetails } from '../utils/text';
import { formatShortTimestamp } from '../utils/timeFormat';

export const STATE_LABELS: Record<DisplayState, string> = {
  healthy: 'Healthy',
  watch: 'Watch',
  critical: 'Critical',
  retired: 'Retired',
  unverified: 'Healthy at last reading',
};

export const WINDOW_LABELS: Record<ChangeWindow, string> = {
  thisShift: 'This shift',
  nextShift: 'Next shift',
  later: 'Later',
};

export const REASON_LABELS: Record<ChangeReason, string> = {
  worn: 'Worn',
  broken: 'Broken',
  crack: 'Crack',
  productChange: 'Product change',
  preventive: 'Preventive',
  other: 'Other',
};

export function formatRetirementReason(
  reason: ChangeReason | undefined,
): string {
  return reason ? REASON_LABELS[reason] : 'No change recorded';
}

export function formatRate(rate: StationRate): string {
  return `${formatDecimal(rate.strokesPerMin)} / min · ${formatDecimal(rate.utilisationPct)}%`;
}

export function formatNoteByline(note: FloorNote, now: Date): string {
  return joinDetails(note.author, formatShortTimestamp(note.createdAt, now));
}
