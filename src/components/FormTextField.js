import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A TextField bound to the string at `name` in a react-hook-form form. */
export default function FormTextField({ control, name, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      errorMessage={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}
