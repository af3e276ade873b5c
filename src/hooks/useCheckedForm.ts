import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import type { TextField } from '../../contract/textFields';
import { translateMessage } from '../i18n';
import { textProblem } from '../notebook/fields';
import type { Message } from '../utils/refusal';

/** The notebook's rule for that kind of text, or a check of the field's own. */
type Check = TextField | ((typed: string) => Message | undefined);

/** A form whose fields are checked as they are typed, by the same rules that the notebook applies. */
export function useCheckedForm<Values extends FieldValues>(
  initialValues: Values,
  checks: { [Name in keyof Values]?: Check },
) {
  const { t } = useTranslation();
  const [resolver] = useState(() => {
    const schemaOf = (check: Check) =>
      string().test((typed = '', { createError }) => {
        const problem =
          typeof check === 'string' ? textProblem(check, typed) : check(typed);
        return (
          !problem ||
          createError({ message: () => translateMessage(t, problem) })
        );
      });
    const fields = Object.entries(checks).map(([name, check]) => [
      name,
      schemaOf(check!),
    ]);
    return yupResolver(
      object(Object.fromEntries(fields)),
    ) as Resolver<FieldValues> as Resolver<Values>;
  });
  const form = useForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    mode: 'onChange',
    resolver,
  });

  const submitting = useRef(false);
  /** A second tap while the first is being saved does nothing. */
  const submit = (save: (values: Values) => Promise<unknown>) => async () => {
    if (!submitting.current) {
      submitting.current = true;
      await form
        .handleSubmit(save)()
        .finally(() => (submitting.current = false));
    }
  };
  return { form, control: form.control, submit };
}

/** Changes fields as if the reader had. */
export function setFields<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  fields: Partial<Values>,
) {
  for (const [name, value] of Object.entries(fields)) {
    form.setValue(name as Path<Values>, value, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }
}
