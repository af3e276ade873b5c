const key = name => name.trim().toLowerCase().normalize('NFC');
const isUnique = items => new Set(items).size === items.length;
const fits = (text, max) =>
  text === text.trim() && text !== '' && [...text].length <= max;

/** The notebook's rules, checked without any of the app's own look-ups. */
export function expectRulesHold(notebook) {
  const { books, quotes, characters, tags, lists, dailyQuotes } = notebook;
  const broken = [];
  const check = (table, rules) =>
    table.all().forEach(row =>
      Object.entries(rules)
        .filter(([, holds]) => !holds(row))
        .forEach(([rule]) => broken.push({ rule, row })),
    );
  const allIn = (table, ids) => isUnique(ids) && ids.every(id => table.has(id));
  const usedTagIds = new Set(quotes.all().flatMap(quote => quote.tagIds));
  const tagIdByName = new Map(tags.all().map(tag => [key(tag.name), tag.id]));

  check(books, { 'has a title': book => fits(book.title, 300) });
  check(quotes, {
    'has text': quote => fits(quote.text, 5000),
    'its book exists': ({ bookId }) =>
      bookId === undefined || books.has(bookId),
    'its tags exist': quote => allIn(tags, quote.tagIds),
    'its characters exist': quote => allIn(characters, quote.characterIds),
    'its characters are in its book': ({ bookId, characterIds }) =>
      !bookId ||
      characterIds.every(id => characters.get(id)?.bookIds.includes(bookId)),
  });
  check(characters, {
    'has a name': character => fits(character.name, 120),
    'its books exist': character => allIn(books, character.bookIds),
    'its books share a series': ({ bookIds }) => {
      const series = bookIds.map(id => key(books.get(id)?.seriesName ?? ''));
      return (
        series.length < 2 || series.every(name => name && name === series[0])
      );
    },
  });
  check(tags, {
    'has a name': tag => fits(tag.name, 40),
    'is used': tag => usedTagIds.has(tag.id),
    'is unique': tag => tagIdByName.get(key(tag.name)) === tag.id,
  });
  check(lists, {
    'has a name': list => fits(list.name, 60),
    'its books exist': list => allIn(books, list.bookIds),
  });
  check(dailyQuotes, { 'its quote exists': pick => quotes.has(pick.quoteId) });
  expect(broken).toEqual([]);
}
