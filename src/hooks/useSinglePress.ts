import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

interface PressHandlers {
  onTouchStart: (event: GestureResponderEvent) => void;
  onPress: () => void;
}

// Shared by all controls: the second tap lands on whatever the first one opened.
let previousTouch = { x: 0, y: 0, timeMs: -Infinity };

/** Returns handlers that call `onPress` except for the second tap of a double tap. */
export function useSinglePress(onPress: () => void): PressHandlers {
  const isSecondTap = useRef(false);

  return {
    onTouchStart: ({ nativeEvent, timeStamp: timeMs }) => {
      const { pageX: x, pageY: y } = nativeEvent.touches[0] ?? nativeEvent;
      isSecondTap.current =
        timeMs - previousTouch.timeMs < DOUBLE_TAP_TIMEOUT_MS &&
        Math.hypot(x - previousTouch.x, y - previousTouch.y) <
          DOUBLE_TAP_RADIUS;
      if (!isSecondTap.current) {
        previousTouch = { x, y, timeMs };
      }
    },
    onPress: () => {
      if (!isSecondTap.current) {
        onPress();
      }
      isSecondTap.current = false;
    },
  };
}
