import {
  sql,
  type ColumnType,
  type Generated,
  type JSONColumnType,
  type Kysely,
} from 'kysely';
import type { Part } from '../library/parts';

export interface Tables {
  shares: {
    slug: string;
    deleted: Generated<boolean>;
    revision: ColumnType<string | null, never, number | null>;
    digest: string | null;
    /** A `Root` as JSON. Null before the first publish, and once erased. */
    root: string | null;
    expires_at: Date | null;
  };
  parts: Omit<Part, 'children'> & {
    slug: string;
    children: JSONColumnType<string[]>;
    content: string;
  };
  covers: {
    slug: string;
    hash: string;
    media_type: string;
    image: Buffer;
    /** Null while the link's snapshot shows it. */
    unused_since: Generated<Date | null>;
  };
}

export type Db = Kysely<Tables>;

/** Every instance goes by the database's clock. */
export const now = sql<Date>`now()`;

/** One parameter however long the list is, unlike `in`. */
export const anyOf = (values: string[]) => sql<string>`any(${values})`;
