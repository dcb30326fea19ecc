import { memoize } from 'lodash-es';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppThemeProvider } from './src/components/AppThemeProvider';
import { RenderErrorBoundary } from './src/components/RenderErrorBoundary';
import { DependencyContext } from './src/hooks/useAppStore';
import { RootNavigator } from './src/navigation/RootNavigator';
import { AppStore } from './src/stores/AppStore';
import type { PlatformAdapters } from './src/types/PlatformAdapters';

// Android remounts the app when it recreates the activity. The store outlives
// that, because two stores on one storage would overwrite each other's writes.
const getDependencies = memoize((adapters: PlatformAdapters) => ({
  adapters,
  store: new AppStore(adapters),
}));

export function App({ adapters }: { adapters: PlatformAdapters }): ReactNode {
  const dependencies = getDependencies(adapters);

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
