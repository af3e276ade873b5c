import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useServices } from '../../context/ServicesContext';
import type { QuoteFields } from '../../types/draft';
import type { Id } from '../../types/model';
import { showToast } from '../common';

const changedFrom = (initial: QuoteFields, fields: QuoteFields) =>
  Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        JSON.stringify(value) !==
        JSON.stringify(initial[name as keyof QuoteFields]),
    ),
  );

/** Keeps the form as a draft while it differs from what it opened with, and takes up one that was left. */
export function useDraft(
  form: UseFormReturn<QuoteFields>,
  initial: QuoteFields,
  editedId: Id | undefined,
) {
  const { t } = useTranslation();
  const { drafts } = useServices();
  const { getValues, reset, subscribe } = form;
  const { isDirty } = form.formState;
  const id = useRef(editedId ?? uuid());
  const touched = useRef(false);
  const isNew = !editedId;

  useEffect(() => {
    drafts.list().then(all => {
      const left = all.find(draft =>
        isNew ? draft.isNew : draft.id === id.current,
      );
      if (left && !touched.current) {
        id.current = left.id;
        reset(
          { ...initial, ...left.fields },
          { keepDefaultValues: true, keepFieldsRef: true },
        );
        showToast(t('editor.draftRestored'), { tone: 'link' });
      }
    });
    return isNew ? drafts.hold(id) : undefined;
  }, [drafts, initial, isNew, reset, t]);

  useEffect(() => {
    if (!isDirty) {
      if (touched.current) {
        drafts.drop(id.current);
      }
      return undefined;
    }
    touched.current = true;
    const keep = () =>
      drafts.keep({
        id: id.current,
        isNew,
        fields: isNew ? getValues() : changedFrom(initial, getValues()),
      });
    keep();
    return subscribe({ formState: { values: true }, callback: keep });
  }, [drafts, getValues, initial, isDirty, isNew, subscribe]);

  return {
    quoteId: () => id.current,
    drop: () => drafts.drop(id.current),
    startAnother() {
      id.current = uuid();
    },
  };
}
