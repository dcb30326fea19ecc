import { type ReactNode, useEffect, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  Platform,
  type ViewProps,
} from 'react-native';
import { ANIMATION_MS, spacing } from '../theme/tokens';

export const HAS_NATIVE_ANIMATIONS = Platform.select({
  native: true,
  default: false,
});

/** Slides its content up on mount, unless the system asks for reduced motion. */
export function EntranceView({ style, ...viewProps }: ViewProps): ReactNode {
  const [translateY] = useState(() => new Animated.Value(spacing.xl));

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      Animated.timing(translateY, {
        toValue: 0,
        duration: isReduced ? 0 : ANIMATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: HAS_NATIVE_ANIMATIONS,
      }).start();
    });
    return () => translateY.stopAnimation();
  }, [translateY]);

  return (
    <Animated.View
      style={[style, { transform: [{ translateY }] }]}
      {...viewProps}
    />
  );
}
