import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { CARD_POINTS } from '../../notebook/cards/cards';
import { CardPicture } from './CardPicture';

const PROPORTION = CARD_POINTS.width / CARD_POINTS.height;

/** Shows the card as large as the room that the controls leave. */
export function CardStage(
  props: Omit<ComponentProps<typeof CardPicture>, 'width'>,
) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const fit = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setWidth(Math.min(layout.width, layout.height * PROPORTION));
  const { quote, title, author } = props.card;
  const text = [quote, title, author]
    .flatMap(block => block.lines.map(line => line.text))
    .join(' ');
  return (
    <View style={styles.stage} onLayout={fit}>
      {width > 0 && (
        <View
          accessible
          role="img"
          aria-label={t('image.preview', { text })}
          style={styles.card}
        >
          <CardPicture {...props} width={width} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: { position: 'absolute' },
});
