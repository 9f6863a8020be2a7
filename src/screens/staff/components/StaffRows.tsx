import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { useMember } from '../../../context/MemberContext';
import type { InviteRead, MemberRead } from '../../../services/generated';
import { useAssignmentCaption } from '../assignment';

interface MemberRowProps {
  member: MemberRead;
  onPress: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const isCurrentMember = useMember().member.id === member.id;
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={useAssignmentCaption(member)}
      badge={isCurrentMember && { label: t('staff.you') }}
      onPress={onPress}
    />
  );
}

interface InviteRowProps {
  invite: InviteRead;
  onPress: () => void;
}

export function InviteRow({ invite, onPress }: InviteRowProps): ReactNode {
  return (
    <ListRow
      icon="mail-outline"
      tone="warning"
      title={invite.email}
      subtitle={useAssignmentCaption(invite)}
      onPress={onPress}
    />
  );
}
