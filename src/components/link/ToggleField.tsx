import {
  useController,
  type Control,
  type FieldPathByValue,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SwitchRow, type RowProps } from '../common';
import type { LinkFields } from './linkFields';

interface ToggleFieldProps extends Pick<RowProps, 'icon' | 'tone'> {
  control: Control<LinkFields>;
  name: FieldPathByValue<LinkFields, boolean>;
}

export function ToggleField({ control, name, ...look }: ToggleFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      title={t(`links.${name}`)}
      on={field.value}
      onChange={field.onChange}
      {...look}
    />
  );
}
