import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Pulse: undefined;
  Archive: undefined;
  Insight: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  DieDetail: { dieId: string };
  /** Without `dieId`, the form creates a die. */
  DieForm: { dieId?: string };
  /** With `isSequence`, the sheet offers to continue with the other dies. */
  ReadingEntry: { dieId: string; isSequence: boolean };
  ReadingHistory: { dieId: string };
  ChangeForm: { dieId: string };
  Notes: undefined;
  Stations: undefined;
  /** Without `stationId`, the form creates a station. */
  StationForm: { stationId?: string };
  ShiftPattern: undefined;
  DefaultRate: undefined;
  CalculationHelp: undefined;
  Privacy: undefined;
  StorageError: undefined;
};

export type StackNavigation = NativeStackNavigationProp<StackRoutes>;

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
