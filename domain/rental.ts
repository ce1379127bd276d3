import { z } from 'zod';

import { caseSchema, piecesSchema } from './case';
import {
  getEarlierDay,
  getLaterDay,
  type TripDates,
  tripLength,
} from './dates';
import {
  daySchema,
  idSchema,
  instantSchema,
  noteSchema,
  reasonSchema,
  text,
  wholeNumber,
} from './fields';
import { inspectionSchema } from './inspection';
import { estimatedTotal, type Money, moneySchema } from './money';

export const STATUSES = [
  'draft',
  'assigned',
  'handed_out',
  'returned',
  'closed',
] as const;
export type Status = (typeof STATUSES)[number];

export const STATUS_NAMES: Record<Status, string> = {
  draft: 'Draft',
  assigned: 'Assigned',
  handed_out: 'Handed out',
  returned: 'Returned',
  closed: 'Closed',
};

export const MAX_COUNT = 60;
const MAX_TRIP_DAYS = 366;

function checkTrip(dates: TripDates, context: z.RefinementCtx) {
  const object = (message: string) =>
    context.addIssue({ code: 'custom', path: ['returnDate'], message });
  if (dates.returnDate < dates.departDate) {
    object('The return date can’t be before the departure date.');
  } else if (tripLength(dates) > MAX_TRIP_DAYS) {
    object(`A rental lasts at most ${MAX_TRIP_DAYS} days.`);
  }
}

const dates = { departDate: daySchema, returnDate: daySchema };
export const tripDatesSchema = z.object(dates).superRefine(checkTrip);

export const packingSchema = z.object({
  clothingDays: wholeNumber(0, MAX_COUNT),
  shoePairs: wholeNumber(0, MAX_COUNT),
  techItems: wholeNumber(0, MAX_COUNT),
});

const journey = {
  traveller: text(80).min(1, 'Enter the traveller’s name.'),
  destination: text(80).min(1, 'Enter the destination.'),
  contact: text(80),
  ...dates,
  ...packingSchema.shape,
  needCabin: z.boolean(),
  needRough: z.boolean(),
};
export const journeySchema = z.object(journey).superRefine(checkTrip);

export const accessoriesSchema = piecesSchema(0);

export const paperworkSchema = z.object({
  depositAmount: moneySchema,
  depositNote: noteSchema,
  agreementSigned: z.boolean(),
  accessoriesOut: accessoriesSchema,
});

const anyRental = z.object({
  id: idSchema,
  ...journey,
  ...paperworkSchema.shape,
  depositAmount: moneySchema.nullable(),
  accessoriesIn: accessoriesSchema,
  inspection: inspectionSchema.nullable(),
  /** Set in place of an inspection when the case was lost or its tag unreadable. */
  lostReason: reasonSchema.nullable(),
  handedOutOn: daySchema.nullable(),
  returnedOn: daySchema.nullable(),
  createdAt: instantSchema,
  closedAt: instantSchema.nullable(),
});

const draft = anyRental.extend({
  status: z.literal('draft'),
  caseId: z.null(),
  caseTerms: z.null(),
});

const booking = anyRental.extend({
  status: z.enum(['assigned', 'handed_out', 'returned']),
  caseId: idSchema,
  /** The case as it was booked, which outlives later edits and its deletion. */
  caseTerms: caseSchema.pick({ tag: true, category: true, dailyRate: true }),
});

export const openRentalSchema = z
  .discriminatedUnion('status', [draft, booking])
  .superRefine(checkTrip);

export const eventSchema = z.object({
  id: idSchema,
  rentalId: idSchema,
  /** Its place in the rental's history. Clocks can go back, so `at` won't do. */
  position: z.int().min(0),
  type: z.enum([
    'created',
    'edited',
    'assigned',
    'unassigned',
    'dates_changed',
    'handoff',
    'return',
    'inspection',
    'exception',
    'hold_released',
    'closed',
  ]),
  at: instantSchema,
  detail: text(2000),
});

export const closedRentalSchema = booking
  .extend({
    status: z.literal('closed'),
    closedAt: instantSchema,
    events: z.array(eventSchema),
  })
  .superRefine(checkTrip);

export type Packing = z.output<typeof packingSchema>;
export type Journey = z.output<typeof journeySchema>;
export type Paperwork = z.output<typeof paperworkSchema>;
/** An open rental that has a case. */
export type Booking = z.output<typeof booking>;
export type OpenRental = z.output<typeof openRentalSchema>;
export type ClosedRental = z.output<typeof closedRentalSchema>;
export type Rental = OpenRental | ClosedRental;
export type RentalEvent = z.output<typeof eventSchema>;

/** Returns the booked dates, extended to cover an early handoff and a late return. */
export function getRentalPeriod(rental: Rental): TripDates {
  const { departDate, returnDate, handedOutOn, returnedOn } = rental;
  return {
    departDate: getEarlierDay(departDate, handedOutOn ?? departDate),
    returnDate: getLaterDay(returnDate, returnedOn ?? returnDate),
  };
}

/** How the rental ended, once it has. */
export function endingOf({ inspection, lostReason }: Rental) {
  return lostReason === null ? inspection?.outcome : 'lost';
}

export const ENDING_NAMES = {
  clean: 'Clean return',
  exception: 'Exception',
  lost: 'Lost or unreadable',
};

export function routeNeeds({
  needCabin,
  needRough,
}: Pick<Journey, 'needCabin' | 'needRough'>): string[] {
  return [
    ...(needCabin ? ['Cabin only'] : []),
    ...(needRough ? ['Rough route'] : []),
  ];
}

/** The estimate for the days booked, at the rate that the case had then. */
export function bookedTotal(rental: Booking | ClosedRental): Money {
  return estimatedTotal(rental.caseTerms.dailyRate, tripLength(rental));
}
