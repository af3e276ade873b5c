import { isSameAuthor, plainWords } from '../../notebook/capture/authors';
import type { CoverCandidate } from '../../types/covers';
import type { Book } from '../../types/model';

/** Shops add "(Penguin Classics)" to a title. "(Volume 2)" names another book, and stays. */
const EDITION_NOTE =
  /[([](?!\d|(?:vol|volumen?|book|libro|livro|parte?|tomo)\b)[^()[\]]*[)\]]$/i;

export function catalogueTitle(title: string): string {
  const shorter = title.replace(EDITION_NOTE, '').trim();
  return shorter && shorter !== title ? catalogueTitle(shorter) : title;
}

/** Title and author must both agree, so a book with no author has no sure match. */
export function sureMatch(
  { title, author = '' }: Pick<Book, 'title' | 'author'>,
  candidates: readonly CoverCandidate[],
): CoverCandidate | undefined {
  const wanted = plainWords(catalogueTitle(title)).join();
  const isWanted = (text: string) => plainWords(text).join() === wanted;
  const byAuthor = candidates.filter(({ authors }) =>
    authors.some(name => isSameAuthor(name, author)),
  );
  return (
    byAuthor.find(found =>
      isWanted(`${found.title} ${found.subtitle ?? ''}`),
    ) ?? byAuthor.find(found => isWanted(found.title))
  );
}
