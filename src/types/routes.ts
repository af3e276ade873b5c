import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Id } from './model';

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
  /** A series is known by any one of its books, so that it can be renamed. */
  Series: { bookId: Id };
  Character: { characterId: Id };
  CharacterEditor: { characterId?: Id; bookId?: Id };
  List: { listId: Id };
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
