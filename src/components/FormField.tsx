import { type ReactNode, useState } from 'react';
import { type FieldValues, type Path, useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: VERBATIM,
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel' },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  password: { ...VERBATIM, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, secureTextEntry: true, autoComplete: 'new-password' },
  pin: { inputMode: 'numeric', secureTextEntry: true, maxLength: 6 },
} satisfies Record<string, TextInputProps>;

export interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  form: UseFormReturn<Values>;
  name: Path<Values>;
  kind?: keyof typeof KEYBOARDS;
  /** The field that the keyboard's Next key moves to. */
  next?: Path<Values>;
}

export function FormField<Values extends FieldValues>({
  form,
  name,
  kind = 'text',
  next,
  ...props
}: FormFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const [isRevealed, setIsRevealed] = useState(false);
  const keyboardProps: TextInputProps = KEYBOARDS[kind];
  const nextKeyProps: TextInputProps | undefined = next && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(next),
  };
  return (
    <TextField
      {...keyboardProps}
      {...nextKeyProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      // An error can open a collapsed section, whose field the form could not focus.
      autoFocus={fieldState.invalid}
      secureTextEntry={keyboardProps.secureTextEntry && !isRevealed}
      trailing={
        keyboardProps.secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'common.hide' : 'common.show')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )
      }
      {...props}
    />
  );
}
