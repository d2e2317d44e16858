import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Catalog } from '../domain/content/catalog';
import type { Services } from '../services/services';
import type { Progress } from '../storage/progressRepository';
import type { AppStores } from '../store/appStores';

export interface AppDependencies {
  services: Services;
  stores: AppStores;
}

export const DependencyContext = createContext<AppDependencies | null>(null);

function useDependencies(): AppDependencies {
  const dependencies = useContext(DependencyContext);
  if (!dependencies) throw new Error('DependencyContext has no provider');
  return dependencies;
}

export function useServices(): Services {
  return useDependencies().services;
}

export function useStores(): AppStores {
  return useDependencies().stores;
}

export function useCatalog(): Catalog {
  return useStore(useStores().content, (state) => state.catalog);
}

function skipSubscription(): () => void {
  return () => undefined;
}

/** Subscribes only while the screen has focus, so that an answer re-renders no covered screen. */
export function useProgress<T>(selectValue: (progress: Progress) => T): T {
  const { progress } = useStores();
  const subscribe = useIsFocused() ? progress.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => selectValue(progress.getState()));
}
