import { type ReactNode, type Ref, useEffect, useState } from 'react';
import {
  Keyboard,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { TextVariant } from '../../theme/textPresets';
import { sizes, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { useFieldBoxStyle } from './FieldFrame';

export interface InputBoxProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  variant?: TextVariant;
  isInvalid?: boolean;
  /** Called when the keyboard has opened for this input. */
  onKeyboardShown?: () => void;
}

/** A bordered text input with a focus state. */
export function InputBox({
  label,
  icon,
  trailing,
  variant = 'body',
  isInvalid,
  onKeyboardShown,
  ...inputProps
}: InputBoxProps): ReactNode {
  const { colors, text, isDark, maxFontSizeMultiplier } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusState = isFocused ? 'focused' : 'idle';
  const boxStyle = useFieldBoxStyle(isInvalid ? 'invalid' : focusState);
  // A line height misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize } = text[variant];

  useEffect(() => {
    if (isFocused && onKeyboardShown) {
      const listener = Keyboard.addListener('keyboardDidShow', onKeyboardShown);
      return () => listener.remove();
    }
  }, [isFocused, onKeyboardShown]);

  return (
    <View style={boxStyle}>
      {icon && <Icon name={icon} color="textSecondary" />}
      <TextInput
        aria-label={label}
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { fontFamily, fontSize, color: colors.textPrimary },
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
  },
  multiline: {
    minHeight: 2 * sizes.touchTarget,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
});
