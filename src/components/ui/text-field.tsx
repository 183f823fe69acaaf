import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { BareInput } from './bare-input';
import { Field } from './field';

type Props<Form extends FieldValues> = TextInputProps & {
  control: Control<Form>;
  name: FieldPath<Form>;
  label: string;
};

export function TextField<Form extends FieldValues>({ control, name, label, ...input }: Props<Form>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur } = field;
  return (
    <Field label={label} error={fieldState.error?.message}>
      <BareInput aria-label={label} value={value} onChangeText={onChange} onBlur={onBlur} {...input} />
    </Field>
  );
}
