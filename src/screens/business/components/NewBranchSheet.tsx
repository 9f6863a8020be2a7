import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { useShowToast } from '../../../context/ToastContext';
import { useCreateBranch } from '../../../hooks/branches';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { nameSchema } from '../../../utils/validation';

const schema = object({ name: nameSchema });

export function NewBranchSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const createBranch = useCreateBranch();
  const form = useValidatedForm(schema, { name: '' });
  return (
    <FormSheet
      title={t('business.newBranch')}
      subtitle={t('business.newBranchHint')}
      form={form}
      submitLabel={t('business.addBranch')}
      onClose={onClose}
      onSubmit={async values => {
        await createBranch.mutateAsync(values);
        showToast({ message: t('business.branchAdded') });
      }}
    >
      <FormField
        form={form}
        name="name"
        kind="name"
        autoFocus
        label={t('business.branchName')}
        placeholder={t('auth.branchNameExample')}
      />
    </FormSheet>
  );
}
