import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { QueryFallback } from '../components/QueryScreen';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { Skeleton } from '../components/Skeleton';
import { AppThemeProvider } from '../context/AppThemeContext';
import { listOwnBranches, MemberProvider } from '../context/MemberContext';
import { useAppSelector } from '../features/store';
import { useCurrentMemberQuery, useSignOut } from '../hooks/auth';
import { PrintHost } from '../screens/printing/PrintHost';
import { BackgroundSync } from './BackgroundSync';

/** Draws `children` once the signed-in member and a branch to work in are known. */
export function MemberGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const query = useCurrentMemberQuery();
  const signOut = useSignOut();
  const member = query.data;
  const selectedBranchId = useAppSelector(
    state => member && state.session.branchIdByMember[member.id],
  );
  const ownBranches = member ? listOwnBranches(member) : [];
  const branch = ownBranches.find(({ id }) => id === selectedBranchId) ?? ownBranches[0];

  if (member && branch) {
    return (
      <AppThemeProvider brandColor={member.business.brandColor}>
        <MemberProvider member={member} branch={branch}>
          <BackgroundSync />
          <PrintHost>{children}</PrintHost>
        </MemberProvider>
      </AppThemeProvider>
    );
  }
  return (
    <Screen
      footer={
        !query.isLoading && (
          <Button variant="neutral" label={t('auth.signOut')} onPress={() => void signOut()} />
        )
      }
    >
      <ScrollContent isRefreshable>
        {member ? (
          <EmptyState
            icon="storefront-outline"
            title={t('auth.noBranch')}
            message={t('auth.noBranchHint')}
            actions={[
              {
                label: t('common.retry'),
                icon: 'refresh',
                variant: 'secondary',
                isLoading: query.isFetching,
                onPress: () => void query.refetch(),
              },
            ]}
          />
        ) : (
          <QueryFallback
            query={query}
            skeleton={<Skeleton cardHeights={[44, 190, 72]} rowCount={3} />}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
