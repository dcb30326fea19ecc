import { createContext, useContext } from 'react';
import type { AppStore } from '../stores/AppStore';
import type { PlatformAdapters } from '../types/PlatformAdapters';

interface AppDependencies {
  store: AppStore;
  adapters: PlatformAdapters;
}

export const DependencyContext = createContext<AppDependencies | null>(null);

function useDependencies(): AppDependencies {
  const dependencies = useContext(DependencyContext);
  if (!dependencies) {
    throw new Error('useDependencies requires a DependencyContext provider');
  }
  return dependencies;
}

export function useAppStore(): AppStore {
  return useDependencies().store;
}

export function useAdapters(): PlatformAdapters {
  return useDependencies().adapters;
}
