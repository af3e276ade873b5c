import { memo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { CARD_POINTS, type Card } from '../../notebook/cards/cards';
import type { Book } from '../../types/model';
import { Shield } from '../common';
import { GiltCard } from './GiltCard';
import { PageCard } from './PageCard';
import { PosterCard } from './PosterCard';

const DESIGNS = { page: PageCard, gilt: GiltCard, poster: PosterCard };

interface CardPictureProps {
  card: Card;
  book?: Book;
  width: number;
  /** The card at its full size, for a capture. */
  ref?: Ref<View>;
}

/** A capture draws a view without its ancestors, so only they scale the card and round its corners. */
export const CardPicture = memo(
  ({ card, book, width, ref }: CardPictureProps) => {
    const { colors, shadows } = useTheme();
    const Design = DESIGNS[card.style];
    const scale = width / CARD_POINTS.width;
    const frame = {
      width,
      height: CARD_POINTS.height * scale,
      borderRadius: Math.max(RADIUS.sm, RADIUS.lg * scale),
      boxShadow: `0 0 0 1px ${colors.divider}, ${shadows.card}`,
    };
    return (
      <Shield style={[styles.frame, frame]}>
        <View style={[styles.scaled, { transform: [{ scale }] }]}>
          <View ref={ref} collapsable={false} style={styles.card}>
            <Design card={card} book={book} />
          </View>
        </View>
      </Shield>
    );
  },
);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  scaled: { ...CARD_POINTS, transformOrigin: 'left top' },
  card: { ...CARD_POINTS, overflow: 'hidden' },
});
