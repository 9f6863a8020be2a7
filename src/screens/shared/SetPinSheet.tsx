import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormField } from '../../components/FormField';
import { FormSheet } from '../../components/FormSheet';
import { useShowToast } from '../../context/ToastContext';
import { useSetPin } from '../../hooks/members';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { passwordSchema, pinSchema } from '../../utils/validation';

const schema = object({ pin: pinSchema, password: passwordSchema });

export function SetPinSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const setPin = useSetPin();
  const form = useValidatedForm(schema, { pin: '', password: '' });
  return (
    <FormSheet
      title={t('staff.managerPin')}
      subtitle={t('staff.pinWarning')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
      onSubmit={async values => {
        await setPin.mutateAsync(values);
        showToast({ message: t('staff.pinSaved') });
      }}
    >
      <FormField
        form={form}
        name="pin"
        next="password"
        kind="pin"
        label={t('staff.newPin')}
        hint={t('validation.pin')}
      />
      <FormField form={form} name="password" kind="password" label={t('staff.currentPassword')} />
    </FormSheet>
  );
}
