import { createContext, use } from 'react';
import type { ViewAdapters } from '@/adapters/types';
import type { Services } from '@/services/createServices';

/** What an entry point hands to the app. */
export interface AppDependencies {
  services: Services;
  viewAdapters: ViewAdapters;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('DependenciesContext has no provider');
  return dependencies;
}

export function useServices(): Services {
  return useDependencies().services;
}

export function useViewAdapters(): ViewAdapters {
  return useDependencies().viewAdapters;
}
