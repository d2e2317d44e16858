import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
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

/** Re-renders only while the screen has focus, so that an answer re-renders no covered screen. */
export function useProgress<T>(selectValue: (progress: Progress) => T): T {
  const { progress } = useStores();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const unsubscribe = progress.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      return () => {
        removeFocusListener();
        unsubscribe();
      };
    },
    [navigation, progress],
  );
  return useSyncExternalStore(subscribe, () => selectValue(progress.getState()));
}
