import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { useAppTheme } from '../hooks/useAppTheme';
import type { ColorRole } from '../theme/palettes';
import { iconSizes } from '../theme/tokens';

const MAX_ICON_SCALE = 1.25;

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorRole;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({
  name,
  size = 'medium',
  color = 'textPrimary',
}: IconProps): ReactNode {
  const { colors, scale } = useAppTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={Math.round(iconSizes[size] * Math.min(scale, MAX_ICON_SCALE))}
      color={colors[color]}
    />
  );
}
