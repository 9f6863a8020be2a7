import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Banner } from '../../components/Banner';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { useMember } from '../../context/MemberContext';
import { useCreateInvite } from '../../hooks/invites';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { emailSchema } from '../../utils/validation';
import { assignmentSchema } from './assignment';
import { AssignmentFields } from './components/AssignmentFields';

const schema = object({ email: emailSchema, assignment: assignmentSchema });

export function InviteStaffScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch } = useMember();
  const createInvite = useCreateInvite();
  const form = useValidatedForm(schema, {
    email: '',
    assignment: { role: 'salesperson', branchIds: [branch.id] },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'assignment' });
  return (
    <FormScreen
      title={t('staff.invite')}
      subtitle={t('staff.inviteHint')}
      form={form}
      footer={
        fieldState.error?.message && <Banner tone="danger" title={fieldState.error.message} />
      }
      submitLabel={t('staff.sendInvite')}
      onSubmit={({ email, assignment }) => createInvite.mutateAsync({ email, ...assignment })}
      onSaved={invite => navigation.replace('InviteCode', { invite })}
    >
      <FormField
        form={form}
        name="email"
        kind="email"
        autoComplete="off"
        icon="mail-outline"
        label={t('staff.theirEmail')}
      />
      <AssignmentFields value={field.value} onChange={field.onChange} />
    </FormScreen>
  );
}
