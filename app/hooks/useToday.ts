import { useSyncExternalStore } from 'react';

import { type Day, dayOf } from '@domain/dates';
import { useServices } from '@app/services/Services';

// Asking often, not setting an alarm for midnight, also catches a phone that
// slept through it, changed time zone or had its clock set.
function everySecond(check: () => void) {
  const timer = setInterval(check, 1000);
  return () => clearInterval(timer);
}

export function useToday(): Day {
  const { now } = useServices();
  return useSyncExternalStore(everySecond, () => dayOf(now()));
}
