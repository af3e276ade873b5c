import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { usePlatform } from '../../context/PlatformContext';
import { useSetting } from '../../context/SettingsContext';
import type { DictationFailure } from '../../types/device';

export function useDictation() {
  const { dictation, lifecycle, permissions } = usePlatform();
  const language = useSetting('language');
  const [listening, setListening] = useState(false);
  const [failure, setFailure] = useState<DictationFailure>();
  const receiver = useRef<(transcript: string) => void>(undefined);

  useEffect(() => {
    const followPermission = async () => {
      const refused = (await permissions.check('dictation')) === 'refused';
      setFailure(refused ? 'permissionRefused' : undefined);
    };
    followPermission();
    return lifecycle.onForeground(followPermission);
  }, [lifecycle, permissions]);

  /** Stops, and drops any words still on their way. */
  const abandon = useCallback(() => {
    if (receiver.current) {
      receiver.current = undefined;
      dictation.stop();
    }
  }, [dictation]);
  useFocusEffect(useCallback(() => abandon, [abandon]));

  function start(onTranscript: (transcript: string) => void) {
    receiver.current = onTranscript;
    setFailure(undefined);
    setListening(true);
    dictation.start(language, {
      onTranscript: transcript => receiver.current?.(transcript),
      onEnd(reason) {
        setFailure(receiver.current && reason);
        setListening(false);
        receiver.current = undefined;
      },
    });
  }

  return { listening, failure, start, stop: () => dictation.stop(), abandon };
}
