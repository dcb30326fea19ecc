import type { ReactNode } from 'react';
import Svg, { Circle, Path, Polygon } from 'react-native-svg';
import { useAppTheme } from '../hooks/useAppTheme';

const MARK_SIZE = 104;

/** The Headroom mark: a hexagonal die bore in a ring gauge filled to 70%. */
export function BrandMark(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Svg
      aria-hidden
      width={MARK_SIZE}
      height={MARK_SIZE}
      viewBox="0 0 100 100"
      fill="none"
    >
      <Circle
        cx={50}
        cy={50}
        r={44}
        stroke={colors.chartNominalBar}
        strokeWidth={12}
      />
      <Path
        d="M50 6A44 44 0 1 1 8.15 63.6"
        stroke={colors.accent}
        strokeWidth={12}
      />
      <Polygon
        points="50,28 69,39 69,61 50,72 31,61 31,39"
        stroke={colors.textPrimary}
        strokeWidth={6}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
