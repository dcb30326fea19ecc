import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useSinglePress } from '../hooks/useSinglePress';
import { opacity, sizes } from '../theme/tokens';

interface TouchTargetProps extends PressableProps {
  /** The accessible name. It starts with the visible label. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: named, at least 48 × 48, with a pressed state. */
export function TouchTarget({
  label,
  onPress,
  style,
  ...pressableProps
}: TouchTargetProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...useSinglePress(onPress)}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: opacity.pressed },
});
