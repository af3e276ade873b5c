/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { LibraryView } from '../library/view';
import { pageAddress } from './addresses';
import { BookIndex } from './BookIndex';
import { Chapter } from './Chapter';
import { usePage } from './context';
import { Document } from './Document';
import { Pager } from './Pager';
import { Shelf } from './Shelf';

function Chapters({ view, page }: { view: LibraryView; page: number }) {
  const { t } = usePage();
  const { sections, pageCount } = view;
  const hasShelf = sections.length > 1;
  return (
    <>
      {sections.length === 0 && <p class="advice">{t('empty')}</p>}
      {hasShelf && <Shelf sections={sections} />}
      {sections.map(section => (
        <Chapter key={section.number} section={section} hasShelf={hasShelf} />
      ))}
      {pageCount > 1 && <Pager page={page} pageCount={pageCount} />}
    </>
  );
}

export function LibraryPage({ view }: { view: LibraryView }) {
  const { t, path } = usePage();
  const { bookCount, quoteCount, page, pageCount } = view;
  const name = view.libraryName.trim() || t('untitled');
  const summary = [
    bookCount > 0 && t('books', { count: bookCount }),
    quoteCount > 0 && t('quotes', { count: quoteCount }),
  ]
    .filter(Boolean)
    .join(' · ');
  const place =
    page === 'index' ? t('index') : t('pageOf', { page, pageCount });

  return (
    <Document
      title={page === 1 ? name : `${name} · ${place}`}
      summary={summary}
    >
      <header class="title-page">
        <p class="label">{t('dedication')}</p>
        <h1 dir="auto">{name}</h1>
        {summary && <p class="summary">{summary}</p>}
        {page === 'index' && (
          <p class="place">
            <a href={path}>{t('firstPage')}</a>
          </p>
        )}
        {page !== 'index' && pageCount > 1 && (
          <p class="place">
            <span>{place}</span>
            <a href={pageAddress(path, 'index')}>{t('index')}</a>
          </p>
        )}
      </header>
      <main>
        {page === 'index' ? (
          <BookIndex sections={view.sections} />
        ) : (
          <Chapters view={view} page={page} />
        )}
      </main>
    </Document>
  );
}
