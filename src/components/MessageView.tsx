import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, useAppTheme } from '../hooks/useAppTheme';
import { type DisplayState, stateAppearance } from '../theme/stateAppearance';
import { radius, sizes, spacing } from '../theme/tokens';
import { ActionButton } from './ActionButton';
import { BrandMark } from './BrandMark';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface MessageViewProps {
  title: string;
  message: string;
  /** Without an icon, the brand mark is shown. */
  icon?: IconName;
  /** The state whose colours the icon takes. */
  state?: DisplayState;
  action?: ComponentProps<typeof ActionButton>;
}

/** A centred empty, loading or error state that says what to do next. */
export function MessageView({
  title,
  message,
  icon,
  state = 'retired',
  action,
  children,
}: PropsWithChildren<MessageViewProps>): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const { tint, text } = stateAppearance[state];

  return (
    <Column gap="xl" align="center" justify="center" style={styles.container}>
      {icon ? (
        <View style={[styles.iconCircle, { backgroundColor: colors[tint] }]}>
          <Icon name={icon} size="hero" color={text} />
        </View>
      ) : (
        <BrandMark />
      )}
      <Column gap="md" style={styles.text}>
        <Typography variant="subtitle" align="center">
          {title}
        </Typography>
        <Typography color="textSecondary" align="center">
          {message}
        </Typography>
      </Column>
      {action && <ActionButton style={styles.action} {...action} />}
      {children}
    </Column>
  );
}

const useStyles = createStyleHook(({ scale }) => ({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.messageWidth * scale,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  iconCircle: { padding: spacing.xl, borderRadius: radius.full },
  text: { alignSelf: 'stretch' },
  action: { maxWidth: '100%', paddingHorizontal: spacing.xl },
}));
