import { memo, useState } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { coverColor, DARK_PALETTE } from '../../../contract/palette';
import { FONTS, RADIUS } from '../../constants/theme';
import { usePlatform } from '../../context/PlatformContext';
import type { Book } from '../../types/model';
import { Glyph } from '../common';

export const COVER_PROPORTION = 1.5;
const NARROWEST_WITH_TITLE = 64;

interface BookCoverProps {
  book: Pick<Book, 'title' | 'coverLocalPath'>;
  width: number;
}

/** The cached image, or else a drawn cover. It never asks the network. */
export const BookCover = memo(
  ({ book: { title, coverLocalPath }, width }: BookCoverProps) => {
    const { documents } = usePlatform();
    const [brokenPath, setBrokenPath] = useState<string>();
    const size = { width, height: width * COVER_PROPORTION };
    return (
      <View
        aria-hidden
        style={[styles.cover, size, { backgroundColor: coverColor(title) }]}
      >
        {coverLocalPath && coverLocalPath !== brokenPath ? (
          <Image
            source={{ uri: documents.uri(coverLocalPath) }}
            style={size}
            onError={() => setBrokenPath(coverLocalPath)}
          />
        ) : (
          <View style={[styles.cloth, { borderLeftWidth: width / 16 }]}>
            <View style={styles.frame}>
              {width < NARROWEST_WITH_TITLE ? (
                <Glyph name="text-short" tone="onFilled" size={width / 2} />
              ) : (
                <Lettering title={title} width={width} />
              )}
            </View>
          </View>
        )}
      </View>
    );
  },
);

function Lettering({ title, width }: { title: string; width: number }) {
  const longestWord = Math.max(...title.split(' ').map(word => word.length));
  const fontSize = (width * 1.08) / Math.min(Math.max(longestWord, 8), 14);
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={6}
      style={[styles.lettering, { fontSize, lineHeight: fontSize * 1.25 }]}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  cover: {
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.28)',
  },
  cloth: { flex: 1, padding: '6%', borderColor: 'rgba(0, 0, 0, 0.22)' },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingBottom: '16%',
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.28)',
  },
  lettering: {
    width: '100%',
    fontFamily: FONTS.serifBold,
    color: DARK_PALETTE.onFilled,
    textAlign: 'center',
  },
});
