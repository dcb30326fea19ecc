import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';

/**
 * Holds the footer inside the header row. Above the keyboard of a phone in
 * landscape, there is room for only one bar and one field.
 */
export function InlineFooter({ children }: PropsWithChildren): ReactNode {
  return children ? <View style={styles.footer}>{children}</View> : null;
}

const styles = StyleSheet.create({
  footer: { width: '50%', marginLeft: spacing.sm },
});
