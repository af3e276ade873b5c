import { useEffect, useReducer } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { shownStatus } from '../../notebook/links/state';
import type { ShareLink } from '../../types/shareLink';
import { useOnline } from '../../hooks/useOnline';

export function useLinkStatus(link: ShareLink) {
  const { clock, lifecycle } = usePlatform();
  const online = useOnline();
  // A link can expire while the app is away.
  const [, lookAgain] = useReducer((looks: number) => looks + 1, 0);
  useEffect(() => lifecycle.onForeground(lookAgain), [lifecycle]);
  return shownStatus(link, clock.now().toISOString(), online);
}
