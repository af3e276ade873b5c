import { memo, useMemo } from 'react';
import { snippetOf, type Snippet } from '../../notebook/search/marks';
import type { Id, Quote } from '../../types/model';
import { spoken } from '../../utils/dotted';
import { excerpt, wellFormed } from '../../utils/excerpt';
import { AppText, Glyph, Inline } from '../common';
import { QuoteCard } from '../quote/QuoteCard';
import { Marked } from './Marked';

interface FoundQuoteProps {
  quote: Quote;
  typed: string;
  selected?: boolean;
  onToggle(id: Id): void;
}

const SNIPPET_LENGTH = 160;
const SNIPPET_LINES = 4;

/** Cut here and not by the layout, which in large type would cut off the match. */
function shortSnippet(whole: string, typed: string): Snippet {
  const lead = whole.length <= SNIPPET_LENGTH ? SNIPPET_LENGTH : undefined;
  const { text, marks } = snippetOf(wellFormed(whole), typed, lead);
  const lines = text.split('\n');
  const kept = excerpt(
    lines.length > SNIPPET_LINES
      ? `${lines.slice(0, SNIPPET_LINES).join('\n')}…`
      : text,
    SNIPPET_LENGTH,
  );
  return { text: kept, marks: marks.filter(mark => mark.start < kept.length) };
}

/** A quote's card that shows why it was found. */
export const FoundQuote = memo(({ typed, ...card }: FoundQuoteProps) => {
  const { text, comment = '' } = card.quote;
  const inText = useMemo(() => shortSnippet(text, typed), [text, typed]);
  const inComment = useMemo(
    () => shortSnippet(comment, typed),
    [comment, typed],
  );
  const showsComment = inComment.marks.length > 0;
  return (
    <QuoteCard
      words={spoken(inText.text, showsComment && inComment.text)}
      {...card}
    >
      <AppText variant="quoteSmall">
        <Marked {...inText} />
      </AppText>
      {showsComment && (
        <Inline gap="sm">
          <Glyph name="comment-text-outline" size={16} />
          <AppText variant="small" tone="muted">
            <Marked {...inComment} />
          </AppText>
        </Inline>
      )}
    </QuoteCard>
  );
});
