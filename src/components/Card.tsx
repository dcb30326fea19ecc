import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '../hooks/useAppTheme';
import { borderWidth, radius, sizes, spacing } from '../theme/tokens';
import { Row } from './Flex';
import { Typography } from './Typography';

interface CardProps extends ViewProps {
  title?: string;
}

/** A padded surface. */
export function Card({
  title,
  children,
  style,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded, style]} {...viewProps}>
      {title !== undefined && (
        <Typography variant="heading">{title}</Typography>
      )}
      {children}
    </View>
  );
}

/** A surface whose children are rows, separated by dividers. */
export function ListCard({
  title,
  action,
  children,
  style,
}: CardProps & { action?: ReactNode }): ReactNode {
  const styles = useStyles();
  const hasHeader = title !== undefined;
  return (
    <View style={[styles.card, style]}>
      {hasHeader && (
        <Row justify="space-between" style={styles.header}>
          <Typography variant="heading">{title}</Typography>
          {action}
        </Row>
      )}
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {(hasHeader || index > 0) && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualised list. Consecutive segments look like a ListCard. */
export function CardSegment({
  isFirst,
  isLast,
  style,
  ...viewProps
}: ViewProps & { isFirst: boolean; isLast: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.card,
        !isFirst && styles.openTop,
        !isLast && styles.openBottom,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: borderWidth.thin,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  header: {
    minHeight: sizes.mainButton,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  openTop: {
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  divider: { height: borderWidth.thin, backgroundColor: colors.border },
}));
