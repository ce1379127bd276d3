import type { ComponentType } from 'react';

import type { Id } from '@domain/fields';
import type { Booking } from '@domain/rental';
import { GoneScreen } from '@app/components/GoneScreen';
import { useCounter } from '@app/store/hooks';

/** Makes a screen of a form that needs its route's booking before it can start. */
export function withBooking<Params extends { rentalId: Id }>(
  Form: ComponentType<Params & { booking: Booking }>,
) {
  return function BookingScreen({
    route: { params },
  }: {
    route: { params: Params };
  }) {
    const rental = useCounter(({ records }) =>
      records.rentals.get(params.rentalId),
    );
    if (!rental || rental.status === 'draft')
      return <GoneScreen record="Rental" />;
    return <Form {...params} booking={rental} />;
  };
}
