import {
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@app/services/Services';

import { counterSlice, type CounterState } from './counterSlice';

type StoreServices = Pick<Services, 'repository' | 'now' | 'newId'>;

interface ThunkServices extends StoreServices {
  /** Starts the task once every task before it has ended. */
  inTurn: <Result>(task: () => Promise<Result>) => Promise<Result>;
}

export type Thunk<Result> = ThunkAction<
  Promise<Result>,
  CounterState,
  ThunkServices,
  UnknownAction
>;

export function createStore(services: StoreServices) {
  let queue: Promise<unknown> = Promise.resolve();
  const extraArgument: ThunkServices = {
    ...services,
    inTurn(task) {
      const result = queue.then(task, task);
      queue = result;
      return result;
    },
  };

  return configureStore({
    reducer: counterSlice.reducer,
    devTools: false,
    // Tables are Maps, and both checks would walk every record on every action.
    middleware: defaults =>
      defaults({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      }),
  });
}

export type Store = ReturnType<typeof createStore>;
