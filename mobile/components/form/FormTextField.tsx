import {
  type Control,
  Controller,
  type ControllerProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  form: { control: Control<Values, unknown, Output>; setFocus: (name: FieldPath<Values>) => void };
  name: FieldPath<Values>;
  /** The field that the return key moves to. */
  nextName?: FieldPath<Values>;
  rules?: ControllerProps<Values>['rules'];
  /** Rewrites the text as it is typed. */
  formatText?: (text: string) => string;
}

/** A `TextField` bound to a string value of a react-hook-form form. Typing re-renders it alone. */
export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  rules,
  formatText,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const nextFieldProps: Partial<TextFieldProps> | undefined = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
  return (
    <Controller
      control={form.control}
      name={name}
      rules={rules}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          {...nextFieldProps}
          {...fieldProps}
          ref={ref}
          value={value}
          onChangeText={(text) => onChange(formatText ? formatText(text) : text)}
          onBlur={onBlur}
          errorMessage={fieldState.error?.message}
        />
      )}
    />
  );
}
