import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { useShowToast } from '../../context/ToastContext';
import { useRequestPasswordReset, useResetPassword } from '../../hooks/auth';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { i18n } from '../../locales/i18n';
import { convertToLatinDigits } from '../../utils/numberInput';
import { newPasswordSchema } from '../../utils/validation';

const schema = object({
  code: string()
    .defined()
    .transform((text: string) => convertToLatinDigits(text).replace(/[\s-]/g, ''))
    .matches(/^\d{8}$/, () => i18n.t('auth.resetCodeInvalid')),
  newPassword: newPasswordSchema,
});

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const showToast = useShowToast();
  const requestReset = useRequestPasswordReset();
  const resetPassword = useResetPassword();
  const form = useValidatedForm(schema, { code: '', newPassword: '' });
  const resend = useAsyncAction(async () => {
    await requestReset.mutateAsync({ email });
    showToast({ message: t('auth.codeResent') });
  });
  return (
    <FormScreen
      title={t('auth.resetPassword')}
      form={form}
      submitLabel={t('auth.saveAndSignIn')}
      onSubmit={values => resetPassword.mutateAsync({ ...values, email })}
    >
      <Banner
        tone="brand"
        icon="mail-outline"
        title={t('auth.checkMail')}
        message={t('auth.checkMailHint', { email })}
      />
      <FormField
        form={form}
        name="code"
        next="newPassword"
        kind="integer"
        autoComplete="one-time-code"
        label={t('auth.resetCode')}
      />
      <FormField
        form={form}
        name="newPassword"
        kind="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
      />
      <ErrorBanner error={resend.error} />
      <Button
        variant="text"
        label={t('auth.resendCode')}
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
    </FormScreen>
  );
}
