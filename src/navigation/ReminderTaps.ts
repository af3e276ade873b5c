import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useHasOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import type { Id } from '../types/model';

/** Opens a tapped reminder's quote. It waits for an open question, which would otherwise seem to be about that quote. */
export function ReminderTaps() {
  const { reminders } = useServices();
  const navigation = useNavigation();
  const mustWait = useHasOverlay();
  const [quoteId, setQuoteId] = useState<Id>();
  useEffect(() => reminders.onOpenQuote(setQuoteId), [reminders]);
  useEffect(() => {
    if (quoteId && !mustWait) {
      navigation.dispatch(StackActions.push('Quote', { quoteId }));
      setQuoteId(undefined);
    }
  }, [quoteId, mustWait, navigation]);
  return null;
}
