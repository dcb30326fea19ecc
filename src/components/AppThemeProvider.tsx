import { observer } from 'mobx-react-lite';
import { type PropsWithChildren, type ReactNode, useMemo } from 'react';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { useAppStore } from '../hooks/useAppStore';
import { AppThemeContext } from '../hooks/useAppTheme';
import { buildTheme } from '../theme/appTheme';

/** Derives the theme from the display preferences and the window. */
export const AppThemeProvider = observer(function AppThemeProvider({
  children,
}: PropsWithChildren): ReactNode {
  const { appearance, textSize } = useAppStore().preferences.values;
  const systemAppearance = useColorScheme();
  const { width, height, fontScale } = useWindowDimensions();
  const isDark =
    (appearance === 'system' ? systemAppearance : appearance) === 'dark';
  const theme = useMemo(
    () => buildTheme({ isDark, textSize, width, height, fontScale }),
    [isDark, textSize, width, height, fontScale],
  );

  return (
    <AppThemeContext value={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </AppThemeContext>
  );
});
