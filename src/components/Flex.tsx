import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../theme/tokens';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

/** Stacks its children vertically, with a gap from the spacing scale. */
export function Column({
  gap,
  align,
  justify,
  fill,
  style,
  ...viewProps
}: FlexProps): ReactNode {
  const flexStyle: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View style={[flexStyle, style]} {...viewProps} />;
}

/** Lines its children up horizontally, centred on the cross axis by default. */
export function Row({
  wrap,
  style,
  ...flexProps
}: FlexProps & { wrap?: boolean }): ReactNode {
  const rowStyle: ViewStyle = wrap
    ? { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xxs }
    : { flexDirection: 'row' };
  return (
    <Column gap="sm" align="center" style={[rowStyle, style]} {...flexProps} />
  );
}
