import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { QuoteKind } from '../types/model';

export type IconName = MaterialDesignIconsIconName;

export const KIND_ICONS: Record<QuoteKind, IconName> = {
  phrase: 'format-quote-close',
  paragraph: 'text',
  dialogue: 'forum-outline',
  idea: 'lightbulb-outline',
  vocabulary: 'alphabetical-variant',
  verse: 'feather',
};
