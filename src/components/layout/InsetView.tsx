import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { ColorRole } from '../../theme/palettes';

/**
 * Keeps its content clear of the keyboard and of the top and side insets. The
 * surface at the bottom edge ends with a BottomInset.
 */
export function InsetView({
  background,
  children,
}: PropsWithChildren<{ background: ColorRole }>): ReactNode {
  const { colors } = useAppTheme();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const margins = { marginTop: top, marginLeft: left, marginRight: right };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Lets the keyboard cover the BottomInset.
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      <View style={[styles.fill, margins]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

export function BottomInset(): ReactNode {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
