import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { AppText } from '../../components/AppText';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { IconTile } from '../../components/Icon';
import { Stack } from '../../components/Layout';
import { useRequestPasswordReset } from '../../hooks/auth';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { spacing } from '../../theme';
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
      <Stack gap="lg" align="center" style={styles.introduction}>
        <IconTile name="key-outline" size={76} />
        <AppText color="textSecondary" align="center">
          {t('auth.forgotPasswordHint')}
        </AppText>
      </Stack>
      <FormField
        form={form}
        name="email"
        kind="email"
        autoFocus
        icon="mail-outline"
        label={t('auth.email')}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ introduction: { padding: spacing.lg } });
