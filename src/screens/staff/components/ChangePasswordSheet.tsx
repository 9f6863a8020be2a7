import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { useShowToast } from '../../../context/ToastContext';
import { useChangePassword } from '../../../hooks/members';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { newPasswordSchema, passwordSchema } from '../../../utils/validation';

const schema = object({ password: passwordSchema, newPassword: newPasswordSchema });

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const changePassword = useChangePassword();
  const form = useValidatedForm(schema, { password: '', newPassword: '' });
  return (
    <FormSheet
      title={t('staff.changePassword')}
      subtitle={t('staff.changePasswordHint')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
      onSubmit={async values => {
        await changePassword.mutateAsync(values);
        showToast({ message: t('staff.passwordChanged') });
      }}
    >
      <FormField
        form={form}
        name="password"
        next="newPassword"
        kind="password"
        label={t('staff.currentPassword')}
      />
      <FormField
        form={form}
        name="newPassword"
        kind="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint')}
      />
    </FormSheet>
  );
}
