import { useTranslation } from 'react-i18next';
import { MAX_RATING } from '../../notebook/books';
import { Glyph, IconButton, Inline, Labelled } from '../common';

const STARS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export function Stars({ rating }: { rating: number }) {
  const { t } = useTranslation();
  return (
    <Inline
      accessible
      role="img"
      aria-label={t('books.stars', { count: rating })}
    >
      {STARS.map(star => (
        <Glyph
          key={star}
          name={star <= rating ? 'star' : 'star-outline'}
          tone="gold"
          size={18}
        />
      ))}
    </Inline>
  );
}

interface RatingFieldProps {
  rating: number;
  onChange(rating: number): void;
}

/** A second tap on the chosen star goes back to none. */
export function RatingField({ rating, onChange }: RatingFieldProps) {
  const { t } = useTranslation();
  return (
    <Labelled label={t('books.fields.rating')}>
      <Inline role="radiogroup" aria-label={t('books.fields.rating')}>
        {STARS.map(star => (
          <IconButton
            key={star}
            role="radio"
            aria-checked={star === rating}
            label={t('books.stars', { count: star })}
            icon={star <= rating ? 'star' : 'star-outline'}
            tone={star <= rating ? 'gold' : 'outline'}
            size={32}
            onPress={() => onChange(star === rating ? 0 : star)}
          />
        ))}
      </Inline>
    </Labelled>
  );
}
