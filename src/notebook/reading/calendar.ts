import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import type { Day } from '../../types/model';
import { unique } from '../../utils/arrays';
import type { ReadingYear } from './years';

export const DAYS_IN_WEEK = 7;
const HOTTEST = 4;

export interface CalendarDay {
  day: Day;
  quotes: number;
  /** 0 for a day with no quotes, and up to 4. */
  heat: number;
}

export interface CalendarMonth {
  span: { from: Day; to: Day };
  quotes: number;
  /** The empty places in the week of its first day. */
  blanks: number;
  days: CalendarDay[];
}

const padded = (value: number, digits = 2) =>
  String(value).padStart(digits, '0');

const dayAt = (year: number, month: number, date: number): Day =>
  `${padded(year, 4)}-${padded(month + 1)}-${padded(date)}`;

export const spanOfYear = (year: number) => ({
  from: dayAt(year, 0, 1),
  to: dayAt(year, 11, 31),
});

/** By rank and not by proportion, or one large import would wash out the rest of the year. */
function heatsOf(counts: number[]): Map<number, number> {
  const steps = unique(counts.filter(Boolean)).sort((a, b) => a - b);
  return new Map(
    steps.map((count, at) => [
      count,
      Math.ceil((HOTTEST * (at + 1)) / steps.length),
    ]),
  );
}

/** `weekStartsOn` is 0 for Sunday. */
export function calendarOf(
  { year, days }: ReadingYear,
  weekStartsOn = 0,
): CalendarMonth[] {
  const heats = heatsOf(days.flat());
  return days.map((counts, month) => {
    const from = dayAt(year, month, 1);
    const first = parseISO(from);
    const length = getDaysInMonth(first);
    return {
      span: { from, to: dayAt(year, month, length) },
      quotes: counts.reduce((sum, count) => sum + count),
      blanks: (first.getDay() - weekStartsOn + DAYS_IN_WEEK) % DAYS_IN_WEEK,
      days: counts.slice(0, length).map((quotes, at) => ({
        day: dayAt(year, month, at + 1),
        quotes,
        heat: heats.get(quotes) ?? 0,
      })),
    };
  });
}
