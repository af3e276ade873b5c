import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { ReplacedNotebook } from '../../services/backup/replacedNotebooks';

/** The notebooks that can be brought back, the newest first. They are files, so nothing announces a change. */
export function useReplacedNotebooks() {
  const { backups } = useServices();
  const [copies, setCopies] = useState<ReplacedNotebook[]>([]);
  const lookAgain = useCallback(() => {
    backups.listReplaced().then(setCopies, () => {});
  }, [backups]);
  useFocusEffect(lookAgain);
  return { copies, lookAgain };
}
