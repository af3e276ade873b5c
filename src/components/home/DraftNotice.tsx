import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useQuote } from '../../hooks/useNotebook';
import type { QuoteDraft } from '../../types/draft';
import { excerpt } from '../../utils/excerpt';
import { Notice } from '../common';

/** Leads back to a quote that was being typed when the app was killed. */
export function DraftNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drafts } = useServices();
  const [draft, setDraft] = useState<QuoteDraft>();
  const saved = useQuote(draft?.id);
  useFocusEffect(
    useCallback(() => {
      drafts.list().then(([latest]) => setDraft(latest));
    }, [drafts]),
  );
  return (
    draft && (
      <Notice
        icon="pencil-outline"
        text={t('home.draft', {
          text: excerpt(draft.fields.text || saved?.text || '…', 60),
        })}
        action={{
          label: t('home.continueDraft'),
          onPress: () =>
            navigation.navigate('QuoteEditor', {
              quoteId: draft.isNew ? undefined : draft.id,
            }),
        }}
      />
    )
  );
}
