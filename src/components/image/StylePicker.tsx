import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_TEXT_SCALE, SPACE } from '../../constants/theme';
import {
  CARD_POINTS,
  CARD_STYLES,
  layOutCards,
  type CardStyle,
} from '../../notebook/cards/cards';
import type { Book } from '../../types/model';
import { excerpt } from '../../utils/excerpt';
import { AppText, Glyph, Later, TouchablePanel } from '../common';
import { CardPicture } from './CardPicture';

const SAMPLE_LENGTH = 32;
const SAMPLE_WIDTH = 40;

interface StylePickerProps {
  text: string;
  book?: Book;
  value: CardStyle;
  onChange(style: CardStyle): void;
}

/** Each style in miniature, with the quote's first words. */
export function StylePicker({ text, book, value, onChange }: StylePickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('image.style')} style={styles.group}>
      {CARD_STYLES.map(style => {
        const chosen = style === value;
        const name = t(`image.styles.${style}`);
        return (
          <TouchablePanel
            key={style}
            role="radio"
            label={name}
            aria-checked={chosen}
            onPress={() => onChange(style)}
            style={styles.tile}
          >
            <View style={styles.sample}>
              <Later>
                <Sample text={text} book={book} style={style} />
              </Later>
            </View>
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

type SampleProps = Pick<StylePickerProps, 'text' | 'book'> & {
  style: CardStyle;
};

const Sample = memo(({ text, book, style }: SampleProps) => {
  const opening = excerpt(text.replace(/\s+/g, ' '), SAMPLE_LENGTH);
  const [card] = layOutCards({ text: opening, kind: 'phrase' }, book, style);
  return <CardPicture card={card!} book={book} width={SAMPLE_WIDTH} />;
});

const styles = StyleSheet.create({
  sample: {
    width: SAMPLE_WIDTH,
    aspectRatio: CARD_POINTS.width / CARD_POINTS.height,
  },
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
