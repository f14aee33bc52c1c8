import type { ComponentProps, ReactNode } from 'react';
import { Controller, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useFailureFormatters } from '../../api/failure-reason';
import { TextField } from './text-field';

interface FormFieldProps<Values extends FieldValues> extends ComponentProps<typeof TextField> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to react-hook-form, with its error in the user's language. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...props
}: FormFieldProps<Values>): ReactNode {
  const { formatFieldMessage } = useFailureFormatters();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          error={formatFieldMessage(fieldState.error?.message)}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          {...props}
        />
      )}
    />
  );
}
