import type { ChangeWindow } from '../domain/changeWindow';
import type { ChangeReason } from '../domain/records';
import type { DisplayState } from '../theme/stateAppearance';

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
