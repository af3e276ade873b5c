import fc from 'fast-check';
import { v4 as uuid } from 'uuid';
import { CHARACTER_ROLES, QUOTE_KINDS } from '../../src/types/model';

const TEXTS = [
  'All is well',
  'one\ntwo',
  '👩‍👩‍👧 é\u0301 שלום 書',
  'nul\0 half\ud83d',
  ' ',
];
const SERIES = ['Saga', ' saga ', 'Saga', 'Other', undefined];
const TAGS = ['hope', ' HOPE', 'love', 'sea'];
const NAMES = ['Ana', 'ana', 'Ben', 'Clara'];

/** Each gives an input for the action of its name, from the notebook as it stands. */
const INPUTS = {
  saveBook: ({ oldOrNew, one }) => ({
    id: oldOrNew('books'),
    title: one(TEXTS),
    seriesName: one(SERIES),
  }),
  saveQuote: ({ oldOrNew, one, some, id, ids }) => ({
    id: oldOrNew('quotes'),
    text: one(TEXTS),
    kind: one(QUOTE_KINDS),
    bookId: one([id('books'), id('books'), undefined]),
    tagNames: some(TAGS),
    newCharacterNames: one([[], [], some(NAMES)]),
    characterIds: [...ids('characters'), ...ids('characters')],
  }),
  saveCharacter: ({ oldOrNew, one, some, ids }) => ({
    id: oldOrNew('characters'),
    name: one(NAMES),
    otherNames: some(NAMES),
    role: one(CHARACTER_ROLES),
    bookIds: ids('books').slice(0, 2),
  }),
  saveList: ({ oldOrNew, one, ids }) => ({
    id: oldOrNew('lists'),
    name: one(TEXTS),
    bookIds: ids('books'),
  }),
  markQuotes: ({ ids, one }) => ({
    ids: ids('quotes'),
    [one(['favorite', 'neverShare', 'skipDaily'])]: true,
  }),
  markBook: ({ id }) => ({ id: id('books'), skipDaily: true }),
  tagQuotes: ({ ids, some }) => ({ ids: ids('quotes'), tagNames: some(TAGS) }),
  moveQuotes: ({ ids, id }) => ({ ids: ids('quotes'), bookId: id('books') }),
  renameSeries: ({ one }) => ({ from: 'Saga', to: one(['Other', 'Epic']) }),
  renameTag: ({ id, one }) => ({ id: id('tags'), name: one(TAGS) }),
  mergeTags: ({ id }) => ({ duplicateId: id('tags'), keptId: id('tags') }),
  mergeCharacters: ({ id }) => ({
    duplicateId: id('characters'),
    keptId: id('characters'),
  }),
  toggleBookInList: ({ id }) => ({ listId: id('lists'), bookId: id('books') }),
  reorderList: ({ id, one }) => ({
    listId: id('lists'),
    from: one([0, 1]),
    to: one([0, 1, 2]),
  }),
  removeQuotes: ({ ids }) => ids('quotes'),
  removeBook: ({ id, one }) => ({
    id: id('books'),
    quotes: one(['keep', 'delete']),
  }),
  removeCharacter: ({ id }) => id('characters'),
  removeList: ({ id }) => id('lists'),
  restoreFromTrash: ({ id }) => id('trash'),
  eraseFromTrash: ({ id }) => [id('trash')],
  undo: ({ one, receipts }) => one(receipts),
};

export const ALL = Object.keys(INPUTS);
export const SAVES = ALL.filter(name => name.startsWith('save'));
export const DELETES = ALL.filter(name => name.startsWith('remove'));

export const steps = (names, minLength, maxLength) =>
  fc.array(
    fc.record({
      name: fc.constantFrom(...names),
      dice: fc.array(fc.nat(999), { minLength: 17, maxLength: 17 }),
    }),
    { minLength, maxLength, size: 'max' },
  );

/** Resolves to the receipt, or to undefined when the notebook refuses. */
export async function perform(app, { name, dice }, receipts = []) {
  let rolls = 0;
  const one = items => items[dice[rolls++ % dice.length] % items.length];
  const some = items => items.filter(() => one([true, false]));
  // Ids are random, so rows are taken in the order in which they first appeared.
  app.seen ??= new Set();
  const idsIn = table => {
    app
      .get()
      [table].all()
      .forEach(row => app.seen.add(row.id));
    return [...app.seen].filter(id => app.get()[table].has(id));
  };
  Object.keys(app.get()).forEach(idsIn);
  const id = table => one(idsIn(table)) ?? uuid();
  const oldOrNew = table => one([id(table), uuid(), uuid()]);
  const input = INPUTS[name]({
    one,
    some,
    id,
    oldOrNew,
    receipts,
    ids: table => some(idsIn(table)),
  });
  return (
    input &&
    app[name](input).catch(error =>
      error.key ? undefined : Promise.reject(error),
    )
  );
}
