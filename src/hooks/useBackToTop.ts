import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';

/** A ref for a list that goes back to its first row whenever it is filtered anew. */
export function useBackToTop<Item>(filter: unknown) {
  const list = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);
  return list;
}
