/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { SharedQuote } from '../../contract/snapshot';
import { usePage } from './context';

// A page is free text. "Ch. 3" or "p. 12" already says what it is.
const BARE_PAGE = /^(\d[\d\s,–-]*|[ivxlc]+)$/i;

export function Quote(quote: SharedQuote) {
  const { t } = usePage();
  const { text, kind, page, comment, characters = [] } = quote;
  return (
    <div class={`quote ${kind}`}>
      <blockquote dir="auto">{text}</blockquote>
      <p class="source">
        <span class="kind">{t(`kinds.${kind}`)}</span>
        {characters.map((name, index) => (
          <bdi key={index}>{name}</bdi>
        ))}
        {page && (
          <bdi>{BARE_PAGE.test(page) ? `${t('onPage')} ${page}` : page}</bdi>
        )}
      </p>
      {comment && (
        <div class="comment">
          <span class="label">{t('comment')}</span>
          <p dir="auto">{comment}</p>
        </div>
      )}
    </div>
  );
}
