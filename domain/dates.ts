import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** A calendar day as YYYY-MM-DD, which sorts and compares as text. */
export type Day = string;

/** A moment as an ISO string in UTC. */
export type Instant = string;

/** Both days are part of the trip. */
export interface TripDates {
  departDate: Day;
  returnDate: Day;
}

const DAY_FORMAT = 'YYYY-MM-DD';

/** The day on the counter's own calendar at that moment. */
export function dayOf(moment: Date | Instant): Day {
  return dayjs(moment).format(DAY_FORMAT);
}

// Arithmetic runs in UTC, where no clock change shortens or skips a day.
export function addDays(day: Day, days: number): Day {
  return dayjs.utc(day).add(days, 'day').format(DAY_FORMAT);
}

export function daysBetween(from: Day, to: Day): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

export function getEarlierDay(a: Day, b: Day): Day {
  return a < b ? a : b;
}

export function getLaterDay(a: Day, b: Day): Day {
  return a > b ? a : b;
}

export function tripLength({ departDate, returnDate }: TripDates): number {
  return daysBetween(departDate, returnDate) + 1;
}

export function overlap(a: TripDates, b: TripDates): boolean {
  return a.departDate <= b.returnDate && b.departDate <= a.returnDate;
}

/** 15 Jun 2027 */
export function formatDay(day: Day): string {
  return dayjs.utc(day).format('D MMM YYYY');
}

/** Tue 15 Jun, with the year unless it is today's. */
export function formatWeekday(day: Day, today: Day): string {
  return dayjs.utc(day).format(`ddd D MMM${yearUnlessCurrent(day, today)}`);
}

/** 15 Jun, 09:42, with the year unless it is today's. */
export function formatInstant(at: Instant, today: Day): string {
  return dayjs(at).format(`D MMM${yearUnlessCurrent(dayOf(at), today)}, HH:mm`);
}

/** 15–20 Jun 2027. Given today, it leaves out the current year. */
export function formatTrip(dates: TripDates, today?: Day): string {
  const from = dayjs.utc(dates.departDate);
  const to = dayjs.utc(dates.returnDate);
  if (from.year() !== to.year()) {
    return `${formatDay(dates.departDate)} – ${formatDay(dates.returnDate)}`;
  }
  const end = to.format(`D MMM${yearUnlessCurrent(dates.returnDate, today)}`);
  if (from.month() !== to.month()) return `${from.format('D MMM')} – ${end}`;
  return from.date() === to.date() ? end : `${from.date()}–${end}`;
}

function yearUnlessCurrent(day: Day, today?: Day): string {
  return day.slice(0, 4) === today?.slice(0, 4) ? '' : ' YYYY';
}
