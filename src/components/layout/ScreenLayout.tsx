import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, useAppTheme } from '../../hooks/useAppTheme';
import { borderWidth, spacing } from '../../theme/tokens';
import { IconButton } from '../ActionButton';
import { FeedbackHost } from '../feedback/FeedbackHost';
import { Column, Row } from '../Flex';
import { SecondaryText, Typography } from '../Typography';
import { InlineFooter } from './InlineFooter';
import { BottomInset, InsetView } from './InsetView';
import { type ContentWidth, useContentStyle } from './useContentStyle';

interface LayoutProps {
  title: string;
  /** Shown at the end of the header. */
  action?: ReactNode;
}

interface StackLayoutProps extends LayoutProps {
  width?: ContentWidth;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
}

export function ScreenContent({ children }: PropsWithChildren): ReactNode {
  return (
    <Column fill>
      {children}
      <FeedbackHost toastEdge="bottom" />
    </Column>
  );
}

/** The layout of a tab: a large title above the content. */
export function TabLayout({
  title,
  subtitle,
  action,
  children,
}: PropsWithChildren<LayoutProps & { subtitle: string }>): ReactNode {
  const styles = useStyles();
  return (
    <InsetView background="background">
      <Row gap="md" style={[useContentStyle('full'), styles.tabHeader]}>
        <Column fill style={styles.tabTitles}>
          <Typography variant="title">{title}</Typography>
          <SecondaryText>{subtitle}</SecondaryText>
        </Column>
        {action}
      </Row>
      <ScreenContent>{children}</ScreenContent>
    </InsetView>
  );
}

/** The layout of a pushed screen: a back button, the content and a footer. */
export function StackLayout({
  title,
  action,
  footer,
  width = 'form',
  children,
}: PropsWithChildren<StackLayoutProps>): ReactNode {
  const navigation = useNavigation();
  const { isNarrow, isLandscapePhone } = useAppTheme();
  const styles = useStyles();
  const contentStyle = useContentStyle(width);

  return (
    <InsetView background="background">
      <Row gap="xs" style={[contentStyle, styles.stackHeader]}>
        <IconButton
          label="Back"
          icon="chevron-back"
          onPress={navigation.goBack}
          style={styles.backButton}
        />
        <Column fill>
          <Typography
            variant={isNarrow ? 'heading' : 'subtitle'}
            numberOfLines={3}
          >
            {title}
          </Typography>
        </Column>
        {action}
        {isLandscapePhone && <InlineFooter>{footer}</InlineFooter>}
      </Row>
      <ScreenContent>{children}</ScreenContent>
      {footer && !isLandscapePhone ? (
        <View style={styles.footer}>
          <View style={contentStyle}>{footer}</View>
          <BottomInset />
        </View>
      ) : (
        <BottomInset />
      )}
    </InsetView>
  );
}

const useStyles = createStyleHook(({ colors, isLandscapePhone }) => ({
  tabHeader: { paddingVertical: isLandscapePhone ? spacing.sm : spacing.md },
  tabTitles: isLandscapePhone
    ? {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: spacing.md,
      }
    : {},
  stackHeader: { paddingVertical: spacing.sm },
  backButton: { marginLeft: -spacing.md },
  footer: {
    paddingVertical: spacing.md,
    borderTopWidth: borderWidth.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
