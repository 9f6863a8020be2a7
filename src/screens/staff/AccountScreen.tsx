import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { useMember } from '../../context/MemberContext';
import { useSheet } from '../../hooks/useSheet';
import { SetPinSheet } from '../shared/SetPinSheet';
import { useAssignmentCaption } from './assignment';
import { ChangePasswordSheet } from './components/ChangePasswordSheet';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { member, business, hasPermission } = useMember();
  const sheet = useSheet<'password' | 'pin'>();
  return (
    <Screen title={t('settings.links.Account')} subtitle={business.name}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<Avatar name={member.displayName} />}
            title={member.displayName}
            subtitle={member.email}
          />
          <ListRow
            icon="briefcase-outline"
            title={t('staff.role')}
            subtitle={useAssignmentCaption(member)}
          />
        </RowGroup>
        <SectionTitle title={t('staff.security')} />
        <RowGroup>
          <ListRow
            icon="lock-closed-outline"
            title={t('staff.changePassword')}
            subtitle={t('staff.changePasswordHint')}
            onPress={() => sheet.open('password')}
          />
          {hasPermission('approve') && (
            <ListRow
              icon="keypad-outline"
              title={t('staff.managerPin')}
              subtitle={t('staff.managerPinHint')}
              badge={!member.hasPin && { label: t('staff.pinNotSet'), tone: 'warning' }}
              onPress={() => sheet.open('pin')}
            />
          )}
        </RowGroup>
      </ScrollContent>
      {sheet.name === 'password' && <ChangePasswordSheet onClose={sheet.close} />}
      {sheet.name === 'pin' && <SetPinSheet onClose={sheet.close} />}
    </Screen>
  );
}
