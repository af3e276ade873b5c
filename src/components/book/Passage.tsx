import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { excerpt } from '../../utils/excerpt';
import { AppText, Touchable } from '../common';

const OPENING_LENGTH = 110;

/** A titled piece of prose. A long one shows its opening, and unfolds at a tap. */
export function Passage({ title, text }: { title: string; text?: string }) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  if (!text) {
    return null;
  }
  const isLong = text.length > OPENING_LENGTH * 1.4;
  const words = (
    <AppText variant="small">
      <AppText variant="label" tone="muted">{`${title}  `}</AppText>
      <AppText variant="small">
        {isLong && !unfolded ? excerpt(text, OPENING_LENGTH) : text}
      </AppText>
      {isLong && (
        <AppText variant="label" tone="link">{`  ${t(
          unfolded ? 'books.readLess' : 'books.readMore',
        )}`}</AppText>
      )}
    </AppText>
  );
  return isLong ? (
    <Touchable
      label={null}
      aria-expanded={unfolded}
      onPress={() => setUnfolded(!unfolded)}
    >
      {words}
    </Touchable>
  ) : (
    words
  );
}
