import { runAtOnce, type Work } from '../utils/work';
import {
  TABLE_NAMES,
  type Notebook,
  type Rows,
  type RuleContext,
  type TableName,
} from './notebook';
import type { Row, Table } from './table';

export interface TableChange<T> {
  put?: readonly T[];
  remove?: readonly string[];
}

/** Whole rows to put and ids to remove. It is saved and applied all or nothing. */
export type Change = { [Name in TableName]?: TableChange<Rows[Name]> };

/** Decides what an action changes, or throws a `Refusal`. */
export type Rule<Input> = (
  notebook: Notebook,
  input: Input,
  context: RuleContext,
) => Change;

/** A rule that may touch much of the notebook, and so runs in slices. */
export type SlowRule<Input> = (
  ...args: Parameters<Rule<Input>>
) => Work<Change>;

/** A saved change, with enough to undo it. */
export interface Receipt {
  before: Notebook;
  after: Notebook;
}

/** From this many on, a change of quotes takes long enough to be felt. */
export const MANY_QUOTES = 200;

export const applyChange = (notebook: Notebook, change: Change) =>
  runAtOnce(applyInSlices(notebook, change));

export function* applyInSlices(
  notebook: Notebook,
  change: Change,
): Work<Notebook> {
  let next = notebook;
  for (const name of Object.keys(change) as TableName[]) {
    const table: Table<Row> = notebook[name];
    const changed = yield* table.withInSlices(
      change[name]?.put,
      change[name]?.remove,
    );
    if (changed !== table) {
      next = { ...next, [name]: changed };
    }
  }
  return next;
}

export const changeBetween = (before: Notebook, after: Notebook) =>
  runAtOnce(compareInSlices(before, after));

export function* compareInSlices(
  before: Notebook,
  after: Notebook,
): Work<Change> {
  const change: { [Name in TableName]?: TableChange<Row> } = {};
  for (const name of TABLE_NAMES) {
    const put: Row[] = [];
    const remove: string[] = [];
    const table: Table<Row> = after[name];
    yield* table.forEachDifferenceInSlices(before[name], (was, is) =>
      is ? put.push(is) : remove.push(was!.id),
    );
    if (put.length > 0 || remove.length > 0) {
      change[name] = { put, remove };
    }
  }
  return change as Change;
}

/** Makes one change of several steps, each of which sees the result of those before it. */
export function inSteps(
  notebook: Notebook,
  ...steps: ((current: Notebook) => Change)[]
): Change {
  return changeBetween(
    notebook,
    steps.reduce(
      (current, step) => applyChange(current, step(current)),
      notebook,
    ),
  );
}
