import type { ImportFormat } from '../../notebook/importing/content';
import type { RowProps } from '../common';

export const FORMAT_LOOKS = {
  'kindle-clippings': { icon: 'content-cut', tone: 'dialogue' },
  'kindle-notebook': { icon: 'notebook-outline', tone: 'phrase' },
  readwise: { icon: 'marker', tone: 'idea' },
  koreader: { icon: 'book-open-page-variant-outline', tone: 'paragraph' },
  goodreads: { icon: 'bookshelf', tone: 'verse' },
  spreadsheet: { icon: 'table', tone: 'good' },
} satisfies Record<ImportFormat, Pick<RowProps, 'icon' | 'tone'>>;
