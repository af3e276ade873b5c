import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  type PropsWithChildren,
} from 'react';
import type { Store } from '../services/store';
import { painted } from '../utils/painted';
import { useServices } from './ServicesContext';

const FeedContext = createContext<Store['subscribe'] | undefined>(undefined);

/** Subscribes to the notebook's changes, as this part of the app should hear of them. */
export function useNotebookFeed() {
  const { store } = useServices();
  return useContext(FeedContext) ?? store.subscribe;
}

/** A covered screen hears of a change only after the one in front has painted it. */
export function ScreenFeedProvider({ children }: PropsWithChildren) {
  const { store } = useServices();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) =>
      store.subscribe(() =>
        navigation.isFocused() ? listener() : painted().then(listener),
      ),
    [store, navigation],
  );
  return <FeedContext value={subscribe}>{children}</FeedContext>;
}
