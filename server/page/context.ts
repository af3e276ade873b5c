import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import type { Language } from '../../contract/vocabulary';
import type { Assets } from './assets';
import type { Translate } from './words';

export interface PageSetting {
  language: Language;
  assets: Assets;
  /** The link's own address, without the host. */
  path: string;
  t: Translate;
}

export const PageContext = createContext<PageSetting | undefined>(undefined);

export const usePage = () => useContext(PageContext)!;
