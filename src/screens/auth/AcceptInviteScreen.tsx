import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { AppText } from '../../components/AppText';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { SectionTitle } from '../../components/SectionTitle';
import { useAcceptInvite } from '../../hooks/auth';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { nameSchema, newPasswordSchema } from '../../utils/validation';

const schema = object({
  inviteCode: nameSchema,
  displayName: nameSchema,
  password: newPasswordSchema,
});

export function AcceptInviteScreen(): ReactNode {
  const { t } = useTranslation();
  const acceptInvite = useAcceptInvite();
  const form = useValidatedForm(schema, { inviteCode: '', displayName: '', password: '' });
  return (
    <FormScreen
      title={t('auth.joinTitle')}
      form={form}
      submitLabel={t('auth.join')}
      onSubmit={acceptInvite.mutateAsync}
    >
      <FormField
        form={form}
        name="inviteCode"
        next="displayName"
        kind="code"
        autoCapitalize="characters"
        icon="ticket-outline"
        label={t('auth.inviteCode')}
        placeholder="XXXX-XXXX-XXXX"
        hint={t('auth.inviteCodeHint')}
      />
      <SectionTitle title={t('auth.yourAccount')} />
      <AppText color="textSecondary">{t('auth.joinHint')}</AppText>
      <FormField
        form={form}
        name="displayName"
        next="password"
        kind="name"
        label={t('auth.yourName')}
      />
      <FormField
        form={form}
        name="password"
        kind="newPassword"
        label={t('auth.choosePassword')}
        hint={t('auth.passwordHint')}
      />
    </FormScreen>
  );
}
