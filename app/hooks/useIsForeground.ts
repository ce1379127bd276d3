import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function onAppStateChange(check: () => void) {
  const subscription = AppState.addEventListener('change', check);
  return () => subscription.remove();
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(
    onAppStateChange,
    () =>
      AppState.currentState !== 'background' &&
      AppState.currentState !== 'inactive',
  );
}
