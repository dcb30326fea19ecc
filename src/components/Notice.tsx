import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../hooks/useAppTheme';
import { stateAppearance } from '../theme/stateAppearance';
import { radius, spacing } from '../theme/tokens';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

const TONE_COLORS = {
  critical: stateAppearance.critical,
  warning: stateAppearance.watch,
  neutral: { tint: 'surfaceMuted', text: 'textPrimary' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONE_COLORS;
  message: string;
  title?: string;
  icon?: IconName;
}

/** A tinted message inside a card or a form. `children` is a trailing action. */
export function Notice({
  tone,
  message,
  title,
  icon = 'warning-outline',
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  const { colors } = useAppTheme();
  const { tint, text } = TONE_COLORS[tone];
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} size="large" color={text} />
      <Column fill>
        {title !== undefined && (
          <Typography variant="bodyStrong" color={text}>
            {title}
          </Typography>
        )}
        <Typography variant="bodySmall" color={text}>
          {message}
        </Typography>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.control, padding: spacing.md },
});
