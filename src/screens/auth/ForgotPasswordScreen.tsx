import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { AppText } from '../../components/AppText';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { useRequestPasswordReset } from '../../hooks/auth';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { emailSchema } from '../../utils/validation';

const schema = object({ email: emailSchema });

export function ForgotPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestReset = useRequestPasswordReset();
  const form = useValidatedForm(schema, route.params);
  return (
    <FormScreen
      title={t('auth.forgotPassword')}
      form={form}
      submitLabel={t('auth.sendCode')}
      onSubmit={async values => {
        await requestReset.mutateAsync(values);
        return values;
      }}
      onSaved={values => navigation.replace('ResetPassword', values)}
    >
      <AppText color="textSecondary">{t('auth.forgotPasswordHint')}</AppText>
      <FormField
        form={form}
        name="email"
        kind="email"
        icon="mail-outline"
        label={t('auth.email')}
      />
    </FormScreen>
  );
}
