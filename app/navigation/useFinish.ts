import { CommonActions, useRoute } from '@react-navigation/native';

import type { Id } from '@domain/fields';

import { type Routes, useStack } from './routes';

const RENTAL_STEPS: (keyof Routes)[] = [
  'Intake',
  'Matcher',
  'ChangeDates',
  'Handoff',
  'Return',
];

/** Ways off a screen whose work is saved. Neither asks about discarding it. */
export function useFinish() {
  const stack = useStack();
  const { key } = useRoute();

  function resetTo(routes: { name: string; params?: object }[]) {
    stack.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
  }

  return {
    back: () =>
      resetTo(stack.getState().routes.filter(route => route.key !== key)),

    /** Lands on the rental, leaving no finished step to go back into. */
    atRental(rentalId: Id) {
      const routes = stack
        .getState()
        .routes.filter(({ name }) => !RENTAL_STEPS.includes(name));
      const { name, params } = routes.at(-1) ?? {};
      const isThere =
        name === 'Rental' &&
        params &&
        'rentalId' in params &&
        params.rentalId === rentalId;
      resetTo(
        isThere
          ? routes
          : [...routes, { name: 'Rental', params: { rentalId } }],
      );
    },
  };
}
