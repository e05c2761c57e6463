import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './text-field.component';

interface Props<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field of a form. An error's message is a key under `fields` in the texts. */
export function BoundField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={
        error &&
        t(`fields.${error.message}`, { defaultValue: t('fields.invalid') })
      }
      {...rest}
    />
  );
}
