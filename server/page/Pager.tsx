/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { pageAddress } from './addresses';
import { usePage } from './context';

interface PagerProps {
  page: number;
  pageCount: number;
}

export function Pager({ page, pageCount }: PagerProps) {
  const { t, path } = usePage();
  const shown = [...new Set([1, page - 1, page, page + 1, pageCount])].filter(
    number => number >= 1 && number <= pageCount,
  );
  return (
    <nav class="pager" aria-label={t('pages')}>
      {page > 1 && (
        <a rel="prev" href={pageAddress(path, page - 1)}>
          {t('previous')}
        </a>
      )}
      {page < pageCount && (
        <a rel="next" href={pageAddress(path, page + 1)}>
          {t('next')}
        </a>
      )}
      <ol>
        {shown.map((number, index) => (
          <li
            key={number}
            class={number > (shown[index - 1] ?? 0) + 1 ? 'leap' : undefined}
          >
            <a
              href={pageAddress(path, number)}
              aria-label={t('page', { page: number })}
              aria-current={number === page ? 'page' : undefined}
            >
              {number}
            </a>
          </li>
        ))}
      </ol>
      <a href={pageAddress(path, 'index')}>{t('index')}</a>
    </nav>
  );
}
