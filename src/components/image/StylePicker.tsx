import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_TEXT_SCALE, SPACE } from '../../constants/theme';
import {
  CARD_STYLES,
  layOutCards,
  type CardStyle,
} from '../../notebook/cards/cards';
import type { Book } from '../../types/model';
import { excerpt } from '../../utils/excerpt';
import { AppText, Glyph, TouchablePanel } from '../common';
import { CardPicture } from './CardPicture';

const SAMPLE_LENGTH = 32;

interface StylePickerProps {
  text: string;
  book?: Book;
  value: CardStyle;
  onChange(style: CardStyle): void;
}

/** Each style in miniature, with the quote's first words. */
export function StylePicker({ text, book, value, onChange }: StylePickerProps) {
  const { t } = useTranslation();
  const samples = useMemo(() => {
    const opening = {
      text: excerpt(text.replace(/\s+/g, ' '), SAMPLE_LENGTH),
      kind: 'phrase',
    } as const;
    return CARD_STYLES.map(style => layOutCards(opening, book, style)[0]!);
  }, [text, book]);
  return (
    <View role="radiogroup" aria-label={t('image.style')} style={styles.group}>
      {samples.map(card => {
        const chosen = card.style === value;
        const name = t(`image.styles.${card.style}`);
        return (
          <TouchablePanel
            key={card.style}
            role="radio"
            label={name}
            aria-checked={chosen}
            onPress={() => onChange(card.style)}
            style={styles.tile}
          >
            <CardPicture card={card} book={book} width={40} />
            <AppText
              variant="label"
              tone={chosen ? 'link' : 'ink'}
              maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
            >
              {name}
            </AppText>
            {chosen && (
              <View style={styles.check}>
                <Glyph name="check-circle" tone="link" size={16} />
              </View>
            )}
          </TouchablePanel>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: SPACE.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingTop: 12,
    paddingBottom: SPACE.sm,
    paddingHorizontal: 0,
  },
  check: { position: 'absolute', top: 5, right: 5 },
});
