import { runAtOnce, type Work } from '../utils/work';

export interface Row {
  id: string;
}

type Bucket<T> = ReadonlyMap<string, T>;
type Visit<T> = (before: T | undefined, after: T | undefined) => void;

const BUCKET_COUNT = 509;
const BUCKETS_PER_STEP = 8;
const ROWS_PER_STEP = 50;
const NO_ROWS: Bucket<never> = new Map<string, never>();

/** Ids are random or counted, so their last characters spread them well enough. */
function bucketOf(id: string): number {
  const end = id.length;
  const mixed =
    id.charCodeAt(end - 1) +
    id.charCodeAt(end - 2) * 61 +
    id.charCodeAt(end - 3) * 3721 +
    id.charCodeAt(end - 4) * 226981;
  return mixed % BUCKET_COUNT || 0;
}

/**
 * An immutable set of rows by id, in no particular order. An edit copies only
 * the buckets that it touches, so a save costs the same in any notebook, and
 * two versions are compared by skipping the buckets that they share.
 */
export class Table<T extends Row> {
  #rows?: readonly T[];

  private constructor(
    private readonly buckets: readonly Bucket<T>[],
    readonly size: number,
  ) {}

  static of<T extends Row>(rows: readonly T[] = []): Table<T> {
    return new Table<T>(new Array(BUCKET_COUNT).fill(NO_ROWS), 0).with(rows);
  }

  get(id: string | undefined): T | undefined {
    return id === undefined ? undefined : this.buckets[bucketOf(id)]!.get(id);
  }

  has(id: string | undefined): boolean {
    return this.get(id) !== undefined;
  }

  /** The rows of these ids, in their order, without those that are gone. */
  getMany(ids: readonly string[]): T[] {
    return ids.map(id => this.get(id)).filter(row => row !== undefined);
  }

  /** The same array on every call. */
  all(): readonly T[] {
    this.#rows ??= ([] as T[]).concat(
      ...this.buckets.map(bucket => Array.from(bucket.values())),
    );
    return this.#rows;
  }

  /** Removes first, so a row that is in both lists stays. */
  with(put?: readonly T[], remove?: readonly string[]): Table<T> {
    return runAtOnce(this.withInSlices(put, remove));
  }

  *withInSlices(
    put: readonly T[] = [],
    remove: readonly string[] = [],
  ): Work<Table<T>> {
    if (put.length === 0 && remove.length === 0) {
      return this;
    }
    const buckets = this.buckets.slice();
    let size = this.size;
    let done = 0;
    const ownBucket = (id: string) => {
      const index = bucketOf(id);
      if (buckets[index] === this.buckets[index]) {
        buckets[index] = new Map(buckets[index]);
      }
      return buckets[index] as Map<string, T>;
    };
    for (const id of remove) {
      size -= Number(ownBucket(id).delete(id));
      if (++done % ROWS_PER_STEP === 0) {
        yield;
      }
    }
    for (const row of put) {
      const bucket = ownBucket(row.id);
      const sizeBefore = bucket.size;
      size += bucket.set(row.id, row).size - sizeBefore;
      if (++done % ROWS_PER_STEP === 0) {
        yield;
      }
    }
    return new Table(buckets, size);
  }

  /** A table that is a few buckets closer to `goal`, or `goal` itself once it is that close. */
  stepToward(goal: Table<T>): Table<T> {
    const buckets = this.buckets.slice();
    let size = this.size;
    let taken = 0;
    for (let index = 0; index < BUCKET_COUNT; index++) {
      const wanted = goal.buckets[index]!;
      if (buckets[index] !== wanted) {
        if (taken++ === BUCKETS_PER_STEP) {
          return new Table(buckets, size);
        }
        size += wanted.size - buckets[index]!.size;
        buckets[index] = wanted;
      }
    }
    return goal;
  }

  /** Visits each row that was added, replaced or removed since `earlier`. */
  forEachDifference(earlier: Table<T>, visit: Visit<T>): void {
    if (earlier === this) {
      return;
    }
    for (let index = 0; index < BUCKET_COUNT; index++) {
      const was = earlier.buckets[index]!;
      const is = this.buckets[index]!;
      if (was === is) {
        continue;
      }
      was.forEach((before, id) => {
        if (!is.has(id)) {
          visit(before, undefined);
        }
      });
      is.forEach((after, id) => {
        const before = was.get(id);
        if (before !== after) {
          visit(before, after);
        }
      });
    }
  }

  *forEachDifferenceInSlices(earlier: Table<T>, visit: Visit<T>): Work<void> {
    for (let reached = earlier; reached !== this; ) {
      const next = reached.stepToward(this);
      next.forEachDifference(reached, visit);
      reached = next;
      yield;
    }
  }
}
