import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { Skeleton } from '../../components/Skeleton';
import { useInvites } from '../../hooks/invites';
import { useMembers } from '../../hooks/members';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { InviteRead, MemberRead } from '../../services/generated';
import { InviteSheet } from './components/InviteSheet';
import { InviteRow, MemberRow } from './components/StaffRows';

export function StaffScreen(): ReactNode {
  const { t } = useTranslation();
  const membersQuery = useMembers();
  const invitesQuery = useInvites();
  const fallbackProps = { title: t('staff.title'), skeleton: <Skeleton /> };
  return (
    <QueryScreen {...fallbackProps} query={membersQuery}>
      {members => (
        <QueryScreen {...fallbackProps} query={invitesQuery}>
          {invites => <StaffList members={members} invites={invites} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}

interface StaffListProps {
  members: MemberRead[];
  invites: InviteRead[];
}

function StaffList({ members, invites }: StaffListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [selectedInvite, setSelectedInvite] = useState<InviteRead | null>(null);
  const activeMembers = members.filter(member => member.active);
  const ownerCount = activeMembers.filter(member => member.role === 'owner').length;
  const isEmpty = members.length === 1 && invites.length === 0;
  const inviteAction: ButtonProps = {
    label: t('staff.invite'),
    icon: 'person-add-outline',
    onPress: () => navigation.navigate('InviteStaff'),
  };

  function openMember({ id, role, active }: MemberRead): void {
    // The last owner is the signed-in member, and can be neither demoted nor deactivated.
    if (role === 'owner' && active && ownerCount === 1) navigation.navigate('Account');
    else navigation.navigate('EditMember', { memberId: id });
  }

  const renderMember = (member: MemberRead): ReactNode => (
    <MemberRow key={member.id} member={member} onPress={() => openMember(member)} />
  );
  return (
    <Screen
      title={t('staff.title')}
      subtitle={t('staff.memberCount', { count: activeMembers.length })}
      footer={!isEmpty && <Button {...inviteAction} />}
    >
      <ScrollContent isRefreshable>
        <RowSection
          title={t('staff.invited')}
          rows={invites.map(invite => (
            <InviteRow key={invite.id} invite={invite} onPress={() => setSelectedInvite(invite)} />
          ))}
        />
        <RowSection title={t('staff.team')} rows={activeMembers.map(renderMember)} />
        <RowSection
          title={t('staff.deactivated')}
          rows={members.filter(member => !member.active).map(renderMember)}
        />
        {isEmpty && (
          <EmptyState
            icon="people-outline"
            title={t('staff.emptyTitle')}
            message={t('staff.emptyMessage')}
            actions={[inviteAction]}
          />
        )}
      </ScrollContent>
      {selectedInvite && (
        <InviteSheet invite={selectedInvite} onClose={() => setSelectedInvite(null)} />
      )}
    </Screen>
  );
}

function RowSection({ title, rows }: { title: string; rows: ReactNode[] }): ReactNode {
  if (rows.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>{rows}</RowGroup>
    </>
  );
}
