import type { TextProps } from 'react-native';
import type { TextVariant } from '../../constants/theme';
import { AppText } from '../common';

function sizeFor(text: string): TextVariant {
  // Smaller type keeps more of a verse's lines whole.
  if (text.length > 160 || text.includes('\n')) {
    return 'quote';
  }
  return text.length > 14 ? 'quoteLarge' : 'quoteHuge';
}

/** A quote as the main thing on a screen: the shorter it is, the larger it is set. */
export function QuoteText({ text, ...props }: TextProps & { text: string }) {
  return (
    <AppText variant={sizeFor(text)} {...props}>
      {text}
    </AppText>
  );
}
