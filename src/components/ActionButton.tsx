import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useAppTheme } from '../hooks/useAppTheme';
import type { ColorRole } from '../theme/palettes';
import { borderWidth, radius, sizes, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';
import { Typography } from './Typography';

interface ButtonColors {
  text: ColorRole;
  background?: ColorRole;
  border?: ColorRole;
}

const BUTTON_COLORS = {
  primary: { text: 'onPrimary', background: 'primary' },
  danger: { text: 'onDanger', background: 'dangerSurface' },
  outline: {
    text: 'textPrimary',
    background: 'surface',
    border: 'borderStrong',
  },
  subtle: { text: 'textPrimary', background: 'surface', border: 'border' },
  subtleDanger: {
    text: 'criticalText',
    background: 'surface',
    border: 'border',
  },
  muted: { text: 'textPrimary', background: 'surfaceMuted' },
  plain: { text: 'textPrimary' },
} satisfies Record<string, ButtonColors>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_COLORS;
  style?: StyleProp<ViewStyle>;
}

interface ActionButtonProps extends ButtonProps {
  icon?: IconName;
  trailingIcon?: IconName;
  size?: 'main' | 'small';
  /** Replaces the accessible name. It starts with `label`. */
  accessibleName?: string;
  isExpanded?: boolean;
}

function useSurfaceStyle({ background, border }: ButtonColors): ViewStyle {
  const { colors } = useAppTheme();
  return {
    backgroundColor: background && colors[background],
    borderColor: border && colors[border],
    borderWidth: border && borderWidth.thin,
  };
}

/** A button with a visible label. */
export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  size = 'main',
  icon,
  trailingIcon,
  accessibleName = label,
  isExpanded,
  style,
}: ActionButtonProps): ReactNode {
  const { isNarrow } = useAppTheme();
  const buttonColors = BUTTON_COLORS[variant];
  const surfaceStyle = useSurfaceStyle(buttonColors);
  const color = buttonColors.text;

  return (
    <TouchTarget
      label={accessibleName}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.button, styles[size], surfaceStyle, style]}
    >
      {icon && !isNarrow && <Icon name={icon} color={color} />}
      <Typography
        variant={size === 'main' ? 'bodyStrong' : 'label'}
        color={color}
        align="center"
      >
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size="small" color={color} />}
    </TouchTarget>
  );
}

/** A square button whose `label` is only its accessible name. */
export function IconButton({
  label,
  onPress,
  icon,
  variant = 'plain',
  style,
  children,
}: ButtonProps & { icon: IconName; children?: ReactNode }): ReactNode {
  const buttonColors = BUTTON_COLORS[variant];
  const surfaceStyle = useSurfaceStyle(buttonColors);
  return (
    <TouchTarget
      label={label}
      onPress={onPress}
      style={[styles.button, surfaceStyle, style]}
    >
      <Icon name={icon} size="large" color={buttonColors.text} />
      {children}
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.control,
  },
  main: {
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  small: { paddingHorizontal: spacing.md },
});
