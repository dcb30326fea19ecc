import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { createStyleHook, useAppTheme } from '../../hooks/useAppTheme';
import { useSinglePress } from '../../hooks/useSinglePress';
import { borderWidth, radius, sizes, spacing } from '../../theme/tokens';
import { IconButton } from '../ActionButton';
import { EntranceView } from '../EntranceView';
import { FeedbackHost } from '../feedback/FeedbackHost';
import { Column, Row } from '../Flex';
import { SecondaryText, Typography } from '../Typography';
import { InlineFooter } from './InlineFooter';
import { BottomInset, InsetView } from './InsetView';
import { ScrollBody } from './ScrollBody';

interface SheetLayoutProps {
  title: string;
  onClose: () => void;
  subtitle?: ReactNode;
  action?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
}

/** A bottom sheet above a dimmed screen. Its content scrolls. */
export function SheetLayout({
  title,
  subtitle,
  action,
  footer,
  onClose,
  children,
}: PropsWithChildren<SheetLayoutProps>): ReactNode {
  const { isNarrow, isLandscapePhone } = useAppTheme();
  const styles = useStyles();
  const subtitleText = subtitle ? (
    <SecondaryText>{subtitle}</SecondaryText>
  ) : null;

  return (
    <InsetView background="scrim">
      <Pressable
        aria-hidden
        tabIndex={-1}
        {...useSinglePress(onClose)}
        style={StyleSheet.absoluteFill}
      />
      <EntranceView onAccessibilityEscape={onClose} style={styles.sheet}>
        <View style={styles.header}>
          <Row gap="xs">
            <Column fill>
              <Typography variant={isNarrow ? 'heading' : 'subtitle'}>
                {title}
              </Typography>
              {!isNarrow && subtitleText}
            </Column>
            {action}
            {isLandscapePhone && <InlineFooter>{footer}</InlineFooter>}
            <IconButton
              label="Close"
              icon="close"
              variant="muted"
              onPress={onClose}
            />
          </Row>
          {isNarrow && subtitleText}
        </View>
        <ScrollBody width={isLandscapePhone ? 'full' : 'form'}>
          {children}
        </ScrollBody>
        {footer && !isLandscapePhone ? (
          <View style={styles.footer}>{footer}</View>
        ) : null}
        <BottomInset />
      </EntranceView>
      <FeedbackHost toastEdge="top" />
    </InsetView>
  );
}

const useStyles = createStyleHook(
  ({ colors, screenMargin, isLandscapePhone }) => ({
    sheet: {
      flexShrink: 1,
      alignSelf: 'center',
      width: '100%',
      maxWidth: isLandscapePhone ? undefined : sizes.formWidth,
      maxHeight: '96%',
      marginTop: 'auto',
      borderWidth: borderWidth.thin,
      borderBottomWidth: 0,
      borderColor: colors.border,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.background,
    },
    header: {
      paddingHorizontal: screenMargin,
      paddingTop: isLandscapePhone ? spacing.sm : spacing.lg,
      paddingBottom: isLandscapePhone ? spacing.xs : spacing.md,
    },
    footer: {
      paddingHorizontal: screenMargin,
      paddingTop: spacing.xs,
      paddingBottom: spacing.lg,
    },
  }),
);
