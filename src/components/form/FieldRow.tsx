import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import { columnWidths, spacing } from '../../theme/tokens';

/** Puts fields side by side, and stacks them where they do not fit. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={styles.cell}>{field}</View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ scale }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: columnWidths.field * scale },
}));
