import { useDispatch, useSelector } from 'react-redux';

import { formatMoney, type Money } from '@domain/money';

import type { CounterState } from './counterSlice';
import type { Store } from './createStore';

export const useCounter = useSelector.withTypes<CounterState>();
export const useCounterDispatch = useDispatch.withTypes<Store['dispatch']>();

export const useRecords = () => useCounter(state => state.records);
export const useSettings = () => useCounter(state => state.records.settings);

/** Formats amounts in the counter's currency. */
export function useMoney() {
  const { currency } = useSettings();
  return (amount: Money) => formatMoney(amount, currency);
}
