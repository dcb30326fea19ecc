import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';
import { spacing } from '../theme/tokens';
import { SecondaryText } from './Typography';

/** The heading above a group of list rows. */
export function GroupLabel({
  text,
  style,
}: {
  text: string;
  style?: StyleProp<TextStyle>;
}): ReactNode {
  return (
    <SecondaryText role="heading" variant="label" style={[styles.label, style]}>
      {text}
    </SecondaryText>
  );
}

const styles = StyleSheet.create({ label: { paddingHorizontal: spacing.xs } });
