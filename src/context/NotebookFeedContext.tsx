import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useState,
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

/** A covered screen hears of a change after the one in front has painted it, or as it comes to the front. */
export function ScreenFeedProvider({ children }: PropsWithChildren) {
  const { store } = useServices();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const [waiting] = useState(() => new Set<() => void>());
  const tell = useCallback(
    (listener: () => void) => waiting.delete(listener) && listener(),
    [waiting],
  );

  useLayoutEffect(() => {
    if (focused) {
      waiting.forEach(tell);
    }
  }, [focused, waiting, tell]);

  const subscribe = useCallback(
    (listener: () => void) =>
      store.subscribe(() => {
        if (navigation.isFocused()) {
          listener();
        } else {
          waiting.add(listener);
          painted().then(() => tell(listener));
        }
      }),
    [store, navigation, waiting, tell],
  );
  return <FeedContext value={subscribe}>{children}</FeedContext>;
}
