import { noop } from 'lodash-es';
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useRef,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { type ContentWidth, useScrollContentStyle } from './useContentStyle';

/** Scrolls the enclosing ScrollBody just far enough to show all of `view`. */
export const ScrollIntoViewContext =
  createContext<(view: View | null) => void>(noop);

/** The scrolling content of a screen or sheet. */
export function ScrollBody({
  width = 'form',
  children,
}: PropsWithChildren<{ width?: ContentWidth }>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const scrollIntoView = useCallback((view: View | null) => {
    if (!contentRef.current) {
      return;
    }
    view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + spacing.lg - viewport.current.height;
      const maxOffset = Math.max(0, top - spacing.lg);
      const y = Math.min(
        Math.max(viewport.current.offset, minOffset),
        maxOffset,
      );
      scrollRef.current?.scrollTo({ y, animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      contentContainerStyle={useScrollContentStyle(width)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollIntoViewContext value={scrollIntoView}>
          {children}
        </ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: spacing.md } });
