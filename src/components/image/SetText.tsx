import { useState } from 'react';
import {
  Platform,
  StyleSheet,
  Text,
  View,
  type LayoutChangeEvent,
  type TextProps,
} from 'react-native';
import { FONTS } from '../../constants/theme';
import type { Block, Line } from '../../notebook/cards/block';

/** So wide that no text engine wraps a line or cuts it short. */
const RUNWAY = 4000;
/** How far a line may reach into the margin before it is scaled down. */
const LEEWAY = 6;
/** Phones clip a text to its box, so each line's box is taller than any accent or descender. */
const BOX_EMS = 2.4;
/** iOS picks a face within its family by this. Android would look for another file. */
const ITALIC = Platform.OS === 'ios' ? 'italic' : undefined;
const DIRECTION_MARKS = { leftToRight: '\u200e', rightToLeft: '\u200f' };

interface SetTextProps {
  block: Block;
  color: string;
}

/** Draws a block line by line, as it was laid out. */
export function SetText({ block, color }: SetTextProps) {
  return (
    <View style={{ width: block.width, height: block.height }}>
      {block.lines.map((line, at) => (
        <SetLine key={at + line.text} {...{ block, line, color }} />
      ))}
    </View>
  );
}

function SetLine({ block, line, color }: SetTextProps & { line: Line }) {
  const { face, size, tracking = 0, width, lineHeight, centered } = block;
  // Emoji and other scripts come from the phone's own fonts, which only it can measure.
  const [scale, setScale] = useState(1);
  const fit = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setScale(Math.min(1, (width - line.indent + LEEWAY) / layout.width));
  const edge = line.rightToLeft ? 'right' : 'left';
  const side = centered ? 'center' : edge;
  const place = {
    top: line.top + (lineHeight - size * BOX_EMS) / 2,
    [edge]: centered ? (width - RUNWAY) / 2 : line.indent,
  };
  return (
    <View style={[styles.runway, styles[side], place]}>
      <Text
        allowFontScaling={false}
        onLayout={fit}
        style={{
          color,
          fontFamily: FONTS[face],
          fontStyle: face === 'serifItalic' ? ITALIC : undefined,
          fontSize: size,
          lineHeight: size * BOX_EMS,
          letterSpacing: size * tracking,
          transform: [{ scale }],
          transformOrigin: side,
        }}
      >
        {DIRECTION_MARKS[line.rightToLeft ? 'rightToLeft' : 'leftToRight'] +
          line.text}
      </Text>
    </View>
  );
}

/** The card's number. */
export function Folio({ style, ...props }: TextProps) {
  return (
    <Text allowFontScaling={false} style={[styles.folio, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  runway: { position: 'absolute', width: RUNWAY },
  left: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  right: { alignItems: 'flex-end' },
  folio: {
    position: 'absolute',
    fontFamily: FONTS.medium,
    fontSize: 8.5,
    lineHeight: 12,
    letterSpacing: 1,
  },
});
