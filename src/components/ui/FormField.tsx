import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useProblemText } from '../../i18n';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A field of a react-hook-form form, whose errors carry a problem code as their message. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  onChangeText,
  onBlur,
  ...rest
}: FormFieldProps<Values, Output>) {
  const problemText = useProblemText();
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={ref}
      value={String(value ?? '')}
      error={error ?? problemText(fieldState.error?.message)}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}
