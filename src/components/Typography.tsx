import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useAppTheme } from '../hooks/useAppTheme';
import type { ColorRole } from '../theme/palettes';
import type { TextVariant } from '../theme/textPresets';

const HEADING_VARIANTS: TextVariant[] = ['title', 'subtitle', 'heading'];

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: TextStyle['textAlign'];
}

/** Text in one of the theme's presets. It wraps rather than overflows a row. */
export function Typography({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: TypographyProps): ReactNode {
  const theme = useAppTheme();
  const baseStyle = {
    color: theme.colors[color],
    textAlign: align,
    flexShrink: 1,
  };
  return (
    <Text
      role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={theme.maxFontSizeMultiplier}
      style={[theme.text[variant], baseStyle, style]}
      {...textProps}
    />
  );
}

/** Small supporting text in the secondary colour. */
export function SecondaryText(props: TypographyProps): ReactNode {
  return <Typography variant="bodySmall" color="textSecondary" {...props} />;
}
