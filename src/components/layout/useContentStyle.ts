import type { ViewStyle } from 'react-native';
import { createStyleHook } from '../../hooks/useAppTheme';
import { sizes, spacing } from '../../theme/tokens';

export type ContentWidth = 'full' | 'form';

/** Returns the screen margins and, for 'form', the centred maximum width. */
export function useContentStyle(width: ContentWidth): ViewStyle {
  return useStyles()[width];
}

/** Returns the contentContainerStyle of a screen's list or scroll view. */
export function useScrollContentStyle(width: ContentWidth): ViewStyle[] {
  const styles = useStyles();
  return [styles[width], styles.scrolling];
}

const useStyles = createStyleHook(({ screenMargin }) => ({
  full: { paddingHorizontal: screenMargin },
  form: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formWidth,
    paddingHorizontal: screenMargin,
  },
  scrolling: { flexGrow: 1, paddingBottom: spacing.lg },
}));
