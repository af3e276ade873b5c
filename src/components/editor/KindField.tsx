import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { setFields } from '../../hooks/useCheckedForm';
import type { QuoteFields } from '../../types/draft';
import { Labelled, Segments } from '../common';
import { kindOptions } from '../quote/Kinds';
import { chosenKind } from './quoteFields';

export function KindField() {
  const { t } = useTranslation();
  const form = useFormContext<QuoteFields>();
  const shown = useWatch({ control: form.control, compute: chosenKind });
  return (
    <Labelled label={t('editor.kind')}>
      <Segments
        label={t('editor.kind')}
        options={kindOptions(t)}
        value={shown}
        onChange={kind => setFields(form, { kind })}
      />
    </Labelled>
  );
}
