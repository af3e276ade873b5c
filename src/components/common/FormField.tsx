import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues>
  extends Omit<TextFieldProps, 'onChangeText'> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      {...props}
    />
  );
}
