import type { SharedCharacter, SharedQuote } from '../../contract/snapshot';
import { outlineOf } from '../library/outline';
import { paginate, type Section } from '../library/pagination';
import type { BookDetails, Part, Root } from '../library/parts';
import type { LibraryView, PageName, SectionView } from '../library/view';
import { isLive } from './links';
import { heldParts, loadContent } from './parts';
import type { Db } from './tables';

const TITLES_PER_QUERY = 100;

const clipped = (text = '') => text.replace(/^(.{100}).+/su, '$1…');

async function loadSections(
  db: Db,
  slug: string,
  sections: Section[],
): Promise<SectionView[]> {
  const parts = sections.flatMap(({ book, runs }) => runs.concat(book ?? []));
  const itemsOf = await loadContent(db, slug, parts);
  return sections.map(({ book, runs, ...place }) => {
    const all = <Item>(list: Part['list']) =>
      runs.flatMap(run => (run.list === list ? itemsOf<Item>(run) : []));
    return {
      ...place,
      book: book && itemsOf<BookDetails>(book)[0],
      characters: all<SharedCharacter>('characters'),
      quotes: all<SharedQuote>('quotes'),
    };
  });
}

/** A few books at a time, keeping no synopsis or review, so that a huge library takes little memory. */
async function loadTitles(db: Db, slug: string, sections: Section[]) {
  const openings = sections
    .filter(section => !section.continued)
    .map(section => ({ ...section, runs: [] }));
  const titles: SectionView[] = [];
  while (openings.length > 0) {
    const batch = openings.splice(0, TITLES_PER_QUERY);
    for (const { book, ...section } of await loadSections(db, slug, batch)) {
      const brief = book && {
        title: clipped(book.title),
        author: clipped(book.author),
      };
      titles.push({ ...section, book: brief });
    }
  }
  return titles;
}

/** One page of a live link, all of one revision. A page past the end gives the last. */
export function readPage(
  db: Db,
  slug: string,
  asked: PageName,
): Promise<LibraryView | undefined> {
  const snapshot = db.transaction().setIsolationLevel('repeatable read');
  return snapshot.execute(async transaction => {
    const link = await transaction
      .selectFrom('shares')
      .select(['root', 'revision'])
      .where('slug', '=', slug)
      .where(isLive)
      .executeTakeFirst();
    if (!link) {
      return undefined;
    }
    const root: Root = JSON.parse(link.root!);
    const parts = await heldParts(transaction, slug);
    const { chapters, totals } = outlineOf(root, parts);
    const pages = paginate(chapters);
    const page = asked === 'index' ? asked : Math.min(asked, pages.length);
    return {
      revision: link.revision!,
      libraryName: root.libraryName,
      language: root.language,
      bookCount: totals.books,
      quoteCount: totals.quotes,
      page,
      pageCount: pages.length,
      sections: await (page === 'index'
        ? loadTitles(transaction, slug, pages.flat())
        : loadSections(transaction, slug, pages[page - 1]!)),
    };
  });
}
