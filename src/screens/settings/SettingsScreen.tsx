import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionTitle } from '../../components/SectionTitle';
import { useMember } from '../../context/MemberContext';
import { useSignOut } from '../../hooks/auth';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinParts } from '../../utils/formatters';
import { SETTINGS_LINKS } from './links';

const GROUPS = ['shop', 'phone', 'account'] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member, business, hasPermission } = useMember();
  const signOut = useSignOut();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const context = hasPermission('approve') ? 'approver' : undefined;
  const groups = GROUPS.map(name => ({
    name,
    links: [...SETTINGS_LINKS[name]].filter(link => hasPermission(link.permission)),
  })).filter(group => group.links.length > 0);
  return (
    <Screen title={t('settings.title')} subtitle={business.name}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<Avatar name={member.displayName} />}
            title={joinParts(member.displayName, t(`common.roles.${member.role}`))}
            subtitle={member.email}
            onPress={() => navigation.navigate('Account')}
          />
        </RowGroup>
        {groups.map(({ name, links }) => (
          <Fragment key={name}>
            <SectionTitle title={t(`settings.groups.${name}`)} />
            <RowGroup>
              {links.map(({ route, icon }) => (
                <ListRow
                  key={route}
                  icon={icon}
                  title={t(`settings.links.${route}`)}
                  subtitle={t(`settings.links.${route}Hint`, { context })}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </RowGroup>
          </Fragment>
        ))}
        <Button
          variant="danger"
          icon="log-out-outline"
          label={t('auth.signOut')}
          onPress={() => setIsSigningOut(true)}
        />
      </ScrollContent>
      {isSigningOut && (
        <ConfirmSheet
          title={t('auth.signOutTitle')}
          message={t('auth.signOutHint')}
          confirmLabel={t('auth.signOut')}
          onConfirm={signOut}
          onClose={() => setIsSigningOut(false)}
        />
      )}
    </Screen>
  );
}
