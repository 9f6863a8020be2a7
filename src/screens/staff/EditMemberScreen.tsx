import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/FormScreen';
import { QueryScreen } from '../../components/QueryScreen';
import { useMember } from '../../context/MemberContext';
import { useShowToast } from '../../context/ToastContext';
import { useMembers, useUpdateMember } from '../../hooks/members';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { MemberRead } from '../../services/generated';
import { ActivationButton } from '../shared/ActivationButton';
import { assignmentSchema } from './assignment';
import { AssignmentFields } from './components/AssignmentFields';

const schema = object({ assignment: assignmentSchema });

export function EditMemberScreen({ route }: StaticScreenProps<{ memberId: string }>): ReactNode {
  const { t } = useTranslation();
  const members = useMembers();
  const data = members.data?.find(({ id }) => id === route.params.memberId);
  return (
    <QueryScreen title={t('staff.title')} query={{ ...members, data }}>
      {member => <MemberForm member={member} />}
    </QueryScreen>
  );
}

function MemberForm({ member }: { member: MemberRead }): ReactNode {
  const { displayName: name, role, branchIds } = member;
  const { t } = useTranslation();
  const isCurrentMember = useMember().member.id === member.id;
  const showToast = useShowToast();
  const updateMember = useUpdateMember(member.id);
  const form = useRecordForm(schema, { assignment: { role, branchIds } });
  const { field, fieldState } = useController({ control: form.control, name: 'assignment' });
  const activationButton = !isCurrentMember && (
    <ActivationButton
      name={name}
      isActive={member.active}
      message={t(member.active ? 'staff.deactivateHint' : 'staff.reactivateHint')}
      onChange={active => updateMember.mutateAsync({ active })}
    />
  );
  return (
    <FormScreen
      title={name}
      subtitle={member.email}
      form={form}
      footer={
        fieldState.error?.message && <Banner tone="danger" title={fieldState.error.message} />
      }
      submitLabel={t('common.save')}
      onSubmit={async ({ assignment }) => {
        await updateMember.mutateAsync(assignment);
        showToast({ message: t('staff.memberSaved') });
      }}
    >
      {!member.active && (
        <Banner
          icon="lock-closed-outline"
          title={t('staff.deactivated')}
          message={t('staff.deactivatedHint')}
        />
      )}
      {!member.active && activationButton}
      <AssignmentFields value={field.value} onChange={field.onChange} />
      {member.active && activationButton}
    </FormScreen>
  );
}
