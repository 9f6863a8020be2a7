import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import { AppText } from '../../components/AppText';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Row, Stack } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TextLink } from '../../components/TextLink';
import { useAppSelector } from '../../features/store';
import { useSignIn } from '../../hooks/auth';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { spacing } from '../../theme';
import { emailSchema, passwordSchema } from '../../utils/validation';
import { LanguagePicker } from './components/LanguagePicker';

const schema = object({ email: emailSchema, password: passwordSchema });

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasExpired = useAppSelector(state => state.session.hasExpired);
  const isShortScreen = useIsShortScreen();
  const form = useValidatedForm(schema, { email: '', password: '' });
  const submission = useFormSubmit(form, useSignIn().mutateAsync);
  return (
    <Screen>
      <ScrollContent>
        <Stack
          gap="xl"
          justify="space-between"
          style={[styles.page, !isShortScreen && styles.tallPage]}
        >
          <Stack gap={isShortScreen ? 'md' : 'lg'}>
            <Row align="flex-start" justify="space-between">
              <Logo size={isShortScreen ? 52 : 72} />
              <LanguagePicker />
            </Row>
            <Stack gap="xs" style={!isShortScreen && styles.name}>
              <AppText role="heading" preset="amount">
                {t('common.appName')}
              </AppText>
              {!isShortScreen && <AppText color="textSecondary">{t('auth.tagline')}</AppText>}
            </Stack>
            {hasExpired && <Banner title={t('errors.not_authenticated')} />}
            <FormField
              form={form}
              name="email"
              next="password"
              kind="email"
              icon="mail-outline"
              label={t('auth.email')}
            />
            <FormField
              form={form}
              name="password"
              kind="password"
              icon="lock-closed-outline"
              label={t('auth.password')}
              returnKeyType="go"
              onSubmitEditing={() => submission.run()}
            />
            <Row justify="flex-end">
              <TextLink
                label={t('auth.forgotPassword')}
                onPress={() =>
                  navigation.navigate('ForgotPassword', { email: form.getValues('email') })
                }
              />
            </Row>
            <ErrorBanner error={submission.error} />
            <Button
              label={t('auth.signIn')}
              isLoading={submission.isRunning}
              onPress={submission.run}
            />
          </Stack>
          <Stack gap="sm">
            <Button
              variant="secondary"
              label={t('auth.createBusiness')}
              onPress={() => navigation.navigate('CreateBusiness')}
            />
            <Button
              variant="text"
              label={t('auth.haveInvite')}
              onPress={() => navigation.navigate('AcceptInvite')}
            />
          </Stack>
        </Stack>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tallPage: { paddingTop: spacing.xl },
  name: { marginBottom: spacing.lg },
});
