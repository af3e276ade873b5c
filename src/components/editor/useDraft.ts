import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useServices } from '../../context/ServicesContext';
import type { QuoteFields } from '../../types/draft';
import type { Id } from '../../types/model';
import { showToast } from '../common';

/** Keeps the form as a draft while it differs from what it opened with, and takes up one that was left. */
export function useDraft(
  form: UseFormReturn<QuoteFields>,
  editedId: Id | undefined,
) {
  const { t } = useTranslation();
  const { drafts } = useServices();
  const { getValues, reset, subscribe } = form;
  const { isDirty } = form.formState;
  const id = useRef(editedId ?? uuid());
  const touched = useRef(false);

  useEffect(() => {
    drafts.list().then(all => {
      const left = all.find(draft =>
        editedId ? draft.id === editedId : draft.isNew,
      );
      if (left && !touched.current) {
        id.current = left.id;
        reset(left.fields, { keepDefaultValues: true, keepFieldsRef: true });
        showToast(t('editor.draftRestored'), { tone: 'link' });
      }
    });
  }, [drafts, editedId, reset, t]);

  useEffect(() => {
    if (!isDirty) {
      if (touched.current) {
        drafts.drop(id.current);
      }
      return undefined;
    }
    touched.current = true;
    const keep = () =>
      drafts.keep({ id: id.current, isNew: !editedId, fields: getValues() });
    keep();
    return subscribe({ formState: { values: true }, callback: keep });
  }, [drafts, editedId, getValues, isDirty, subscribe]);

  return {
    quoteId: () => id.current,
    drop: () => drafts.drop(id.current),
    startAnother() {
      id.current = uuid();
    },
  };
}
