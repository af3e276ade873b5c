/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { coverColor } from '../../contract/palette';
import type { BookDetails } from '../library/parts';
import { usePage } from './context';

/** Only a picture: the title is always beside it, or names the link around it. */
export function Cover({ book }: { book: BookDetails }) {
  const { path } = usePage();
  const { title, author, cover } = book;
  const cloth = coverColor(title);
  if (cover) {
    const address = `${path}/covers/${cover}`;
    return (
      <img
        class="cover"
        data-cloth={cloth}
        src={address}
        alt=""
        loading="lazy"
      />
    );
  }
  // The stylesheet letters it, so that searching the page finds each title once.
  return (
    <span class="cover drawn" data-cloth={cloth} aria-hidden="true">
      <span data-title={title} />
      {author && <span data-author={author} />}
    </span>
  );
}
