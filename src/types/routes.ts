import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { SearchFilters } from '../notebook/search/query';
import type { Id } from './model';
import type { LinkScope } from './shareLink';

export type TabRoutes = {
  Home: undefined;
  Library: undefined;
  Search: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Quote: { quoteId: Id };
  QuoteEditor: { quoteId?: Id; bookId?: Id };
  /** With no id, the quotes that have no book. */
  Book: { bookId?: Id };
  BookEditor: { bookId?: Id };
  Series: { name: string };
  Character: { characterId: Id };
  CharacterEditor: { characterId?: Id; bookId?: Id };
  List: { listId: Id };
  QuoteImage: { quoteId: Id };
  /** Search, as a page that starts from these filters. */
  Results: SearchFilters;
  Reading: undefined;
  Tags: undefined;
  Links: undefined;
  LinkEditor: { linkId?: Id; scope?: LinkScope; scopeIds?: Id[] };
  Import: undefined;
  Trash: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
