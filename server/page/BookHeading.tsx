/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { SectionView } from '../library/view';
import { usePage } from './context';
import { Cover } from './Cover';

function Rating({ rating }: { rating: number }) {
  const { t } = usePage();
  return (
    <p class="rating" role="img" aria-label={t('rating', { rating })}>
      {[1, 2, 3, 4, 5].map(star => (
        <span key={star} class={star <= rating ? 'lit' : undefined} />
      ))}
    </p>
  );
}

export function BookHeading({ section }: { section: SectionView }) {
  const { t } = usePage();
  const { quoteCount, continued } = section;
  const book = section.book ?? { title: t('noBook') };
  const { title, author, seriesName, seriesNumber, genre, rating = 0 } = book;
  return (
    <header>
      <Cover book={book} />
      <div>
        {continued && <p class="label">{t('continued')}</p>}
        <h2 dir="auto">{title}</h2>
        {author && (
          <p class="author" dir="auto">
            {author}
          </p>
        )}
        {rating > 0 && <Rating rating={rating} />}
        <ul class="facts">
          {seriesName && (
            <li>
              <bdi>{seriesName}</bdi>
              {seriesNumber !== undefined &&
                `, ${t('volume', { number: seriesNumber })}`}
            </li>
          )}
          {genre && <li dir="auto">{genre}</li>}
          {quoteCount > 0 && <li>{t('quotes', { count: quoteCount })}</li>}
        </ul>
      </div>
    </header>
  );
}
