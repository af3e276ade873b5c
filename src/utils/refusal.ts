import type { ParseKeys } from 'i18next';

/** Words for the reader, not yet translated. */
export interface Message {
  key: ParseKeys;
  values?: Record<string, string | number>;
}

/** An expected "no", which the screens show in the reader's language. */
export class Refusal extends Error implements Message {
  constructor(
    readonly key: Message['key'],
    readonly values?: Message['values'],
  ) {
    super(key);
  }
}
