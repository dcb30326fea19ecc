import { type ReactNode, useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppThemeProvider } from './src/components/AppThemeProvider';
import { RenderErrorBoundary } from './src/components/RenderErrorBoundary';
import { DependencyContext } from './src/hooks/useAppStore';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppStore } from './src/stores/AppStore';
import type { PlatformAdapters } from './src/types/PlatformAdapters';

export function App({ adapters }: { adapters: PlatformAdapters }): ReactNode {
  const dependencies = useMemo(
    () => ({ adapters, store: new AppStore(adapters) }),
    [adapters],
  );

  useEffect(() => {
    dependencies.store.loadStartupData();
  }, [dependencies]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DependencyContext value={dependencies}>
          <AppThemeProvider>
            <RenderErrorBoundary onError={adapters.hideSplash}>
              <RootNavigator />
            </RenderErrorBoundary>
          </AppThemeProvider>
        </DependencyContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
