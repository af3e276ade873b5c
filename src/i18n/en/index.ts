import { backup } from './backup';
import { books } from './books';
import { characters } from './characters';
import { common } from './common';
import { covers } from './covers';
import { dictation } from './dictation';
import { editor } from './editor';
import { exporting } from './exporting';
import { exportSheet } from './exportSheet';
import { home } from './home';
import { image } from './image';
import { importing } from './importing';
import { importScreen } from './importScreen';
import { library } from './library';
import { links } from './links';
import { lists } from './lists';
import { quote } from './quote';
import { reading } from './reading';
import { reminder } from './reminder';
import { search } from './search';
import { selection } from './selection';
import { settings } from './settings';
import { storage } from './storage';
import { tags } from './tags';
import { trash } from './trash';

export const en = {
  backup,
  books,
  characters,
  common,
  covers,
  dictation,
  editor,
  exporting,
  exportSheet,
  home,
  image,
  importing,
  importScreen,
  library,
  links,
  lists,
  quote,
  reading,
  reminder,
  search,
  selection,
  settings,
  storage,
  tags,
  trash,
};

/** Every language has every key, or the type check fails. */
export type Translations = typeof en;
