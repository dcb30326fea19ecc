import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useAdapters, useAppStore } from '../hooks/useAppStore';
import { useAppTheme } from '../hooks/useAppTheme';
import { ChangeFormScreen } from '../screens/ChangeForm/ChangeFormScreen';
import { DefaultRateScreen } from '../screens/DefaultRate/DefaultRateScreen';
import { DieDetailScreen } from '../screens/DieDetail/DieDetailScreen';
import { DieFormScreen } from '../screens/DieForm/DieFormScreen';
import {
  CalculationHelpScreen,
  PrivacyScreen,
} from '../screens/Help/HelpScreens';
import { NotesScreen } from '../screens/Notes/NotesScreen';
import { ReadingEntryScreen } from '../screens/ReadingEntry/ReadingEntryScreen';
import { ReadingHistoryScreen } from '../screens/ReadingHistory/ReadingHistoryScreen';
import { ShiftPatternScreen } from '../screens/ShiftPattern/ShiftPatternScreen';
import { StationFormScreen } from '../screens/StationForm/StationFormScreen';
import { StationsScreen } from '../screens/Stations/StationsScreen';
import { StorageErrorScreen } from '../screens/StorageError/StorageErrorScreen';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export const RootNavigator = observer(function RootNavigator(): ReactNode {
  const { status } = useAppStore().records;
  const { hideSplash } = useAdapters();
  const { colors, isDark } = useAppTheme();

  if (status === 'loading') {
    return null;
  }
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={hideSplash}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {status === 'failed' ? (
          <Stack.Screen name="StorageError" component={StorageErrorScreen} />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="DieDetail" component={DieDetailScreen} />
            <Stack.Screen name="DieForm" component={DieFormScreen} />
            <Stack.Screen
              name="ReadingHistory"
              component={ReadingHistoryScreen}
            />
            <Stack.Screen name="ChangeForm" component={ChangeFormScreen} />
            <Stack.Screen name="Notes" component={NotesScreen} />
            <Stack.Screen name="Stations" component={StationsScreen} />
            <Stack.Screen name="ShiftPattern" component={ShiftPatternScreen} />
            <Stack.Screen
              name="CalculationHelp"
              component={CalculationHelpScreen}
            />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Group
              screenOptions={{
                presentation: 'transparentModal',
                animation: 'none',
              }}
            >
              <Stack.Screen
                name="ReadingEntry"
                component={ReadingEntryScreen}
              />
              <Stack.Screen name="StationForm" component={StationFormScreen} />
              <Stack.Screen name="DefaultRate" component={DefaultRateScreen} />
            </Stack.Group>
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
