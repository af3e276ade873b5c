import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import type { Id } from '../../types/model';

export type Selection = ReturnType<typeof useSelection>;

/** Several quotes chosen in a list. `ids` is undefined until selecting starts. */
export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<Id>>();
  const stop = useCallback(() => setIds(undefined), []);
  const toggle = useCallback(
    (id: Id) =>
      setIds(current => {
        const next = new Set(current);
        return next.delete(id) ? next : next.add(id);
      }),
    [],
  );
  // The bar of actions would open behind the keyboard.
  useEffect(() => ids && Keyboard.dismiss(), [ids]);
  useBackButton(useIsFocused() && ids ? stop : undefined);
  return {
    ids,
    toggle,
    stop,
    select: (chosen: readonly Id[]) => setIds(new Set(chosen)),
  };
}
