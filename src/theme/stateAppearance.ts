import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { DieState } from '../domain/archiveEntries';
import type { ColorRole } from './palettes';

/** 'unverified' is a healthy die that may have worn out since its last reading. */
export type DisplayState = DieState | 'unverified';

interface StateAppearance {
  icon: IoniconsIconName;
  solid: ColorRole;
  tint: ColorRole;
  text: ColorRole;
}

const neutralColors = {
  solid: 'borderStrong',
  tint: 'surfaceMuted',
  text: 'textSecondary',
} as const;

export const stateAppearance: Record<DisplayState, StateAppearance> = {
  healthy: {
    icon: 'checkmark-circle-outline',
    solid: 'healthy',
    tint: 'healthyTint',
    text: 'healthyText',
  },
  watch: {
    icon: 'eye-outline',
    solid: 'watch',
    tint: 'watchTint',
    text: 'watchText',
  },
  critical: {
    icon: 'warning-outline',
    solid: 'critical',
    tint: 'criticalTint',
    text: 'criticalText',
  },
  retired: { icon: 'archive-outline', ...neutralColors },
  unverified: { icon: 'help-circle-outline', ...neutralColors },
};
