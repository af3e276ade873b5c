import { parseISO } from 'date-fns/parseISO';
import type { TextField } from '../../../contract/textFields';
import type { Day, Id, Instant } from '../../types/model';
import { textProblem } from '../fields';

// A schema library takes a phone too long over 50,000 rows, hence these few plain functions.

/** Gives a file's value as the notebook holds it, or throws `BadField`. */
export type Reader<Value> = (value: unknown) => Value;

export class BadField extends Error {
  /** The row's own field, when the fault lies in one. */
  field?: string;
}

function bad(): never {
  throw new BadField();
}

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Other programs write null for a field with no value. */
export const optional =
  <Value>(read: Reader<Value>): Reader<Value | undefined> =>
  value =>
    value === undefined || value === null ? undefined : read(value);

export const withDefault =
  <Value>(read: Reader<Value>, absent: Value): Reader<Value> =>
  value =>
    read(value ?? absent);

export const string: Reader<string> = value =>
  typeof value === 'string' ? value : bad();

export const flag: Reader<boolean> = value =>
  typeof value === 'boolean' ? value : bad();

export const numberWhere =
  (holds: (value: number) => boolean): Reader<number> =>
  value =>
    typeof value === 'number' && Number.isFinite(value) && holds(value)
      ? value
      : bad();

export const matching =
  (pattern: RegExp): Reader<string> =>
  value =>
    typeof value === 'string' && pattern.test(value) ? value : bad();

export const oneOf =
  <Value>(choices: readonly Value[]): Reader<Value> =>
  value =>
    choices.includes(value as Value) ? (value as Value) : bad();

export const listOf =
  <Value>(read: Reader<Value>): Reader<Value[]> =>
  value =>
    Array.isArray(value) ? value.map(read) : bad();

export const text =
  (field: TextField): Reader<string> =>
  value => {
    const typed = typeof value === 'number' ? String(value) : string(value);
    return textProblem(field, typed) ? bad() : typed.trim();
  };

export function textOrNone(field: TextField): Reader<string | undefined> {
  const read = optional(text(field));
  return value => read(value) || undefined;
}

const uuid = matching(/^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i);
export const id: Reader<Id> = value => uuid(value).toLowerCase();

/** All that `toISOString` writes, which gives a year past 9999 a sign and six digits. */
const AS_STORED = /^(?:[+-]\d\d)?\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;
const isoDate = matching(/^\d{4}-\d\d-\d\d.{0,30}$/);

/** Any ISO date and time. It is rewritten in UTC, because a merge compares them as text. */
export const instant: Reader<Instant> = value => {
  const written = string(value);
  if (AS_STORED.test(written) && !Number.isNaN(Date.parse(written))) {
    return written;
  }
  const moment = parseISO(isoDate(written));
  return Number.isNaN(moment.getTime()) ? bad() : moment.toISOString();
};

const dateOnly = matching(/^\d{4}-\d\d-\d\d$/);

export const day: Reader<Day> = value => instant(value) && dateOnly(value);

/** Keeps only the named fields. A field of the model that is left out fails the type check. */
export function record<Row>(readers: {
  [Field in keyof Required<Row>]: Reader<Row[Field]>;
}): Reader<Row> {
  const fields = Object.keys(readers) as (keyof Row & string)[];
  return value => {
    const written = isRecord(value) ? value : bad();
    const row = {} as Row;
    for (const field of fields) {
      try {
        const read = readers[field](written[field]);
        if (read !== undefined) {
          row[field] = read;
        }
      } catch (error) {
        throw Object.assign(error as BadField, { field });
      }
    }
    return row;
  };
}
