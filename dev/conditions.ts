import { useSyncExternalStore } from 'react';

/** What the panel has arranged for the stand-ins to meet. */
interface Conditions {
  /** Held in front of the camera in place of the webcam's picture. */
  shownTag: string;
  deniesCamera: boolean;
  failsNextWrite: boolean;
}

let current: Conditions = {
  shownTag: '',
  deniesCamera: false,
  failsNextWrite: false,
};
const listeners = new Set<() => void>();

export const conditions = () => current;

export function arrange(change: Partial<Conditions>) {
  current = { ...current, ...change };
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useConditions = () => useSyncExternalStore(subscribe, conditions);
