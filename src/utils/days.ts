import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { Day } from '../types/model';

/** The reader's local day at that moment. */
export function dayOf(moment: Date): Day {
  return formatISO(moment, { representation: 'date' });
}

export function dayAfter(day: Day, days = 1): Day {
  return dayOf(addDays(parseISO(day), days));
}
