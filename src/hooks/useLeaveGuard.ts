import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard } from './useConfirmDiscard';

/** Asks before Cancel, Back or a swipe drops unsaved changes. Returns the way out for after a save. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return function leave() {
    saved.current = true;
    navigation.goBack();
  };
}
