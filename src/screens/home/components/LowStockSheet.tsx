import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useMember } from '../../../context/MemberContext';
import { useDashboard } from '../../../hooks/dashboard';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

/** Splits the low-stock count of all branches, and leads to each branch's list. */
export function LowStockSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { ownBranches } = useMember();

  function openStock(branchId: string): void {
    onClose();
    navigation.navigate('Stock', { filter: 'low', branchId });
  }

  return (
    <Sheet title={t('home.lowOnStock')} onClose={onClose}>
      <RowGroup>
        {ownBranches.map(({ id }) => (
          <BranchRow key={id} branchId={id} onPress={() => openStock(id)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

function BranchRow({ branchId, onPress }: { branchId: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { getBranch } = useMember();
  const dashboard = useDashboard(branchId).data;
  return (
    <ListRow
      icon="storefront-outline"
      tone={dashboard?.lowStockCount ? 'warning' : 'neutral'}
      title={getBranch(branchId).name}
      value={dashboard && t('common.itemCount', { count: dashboard.lowStockCount })}
      onPress={onPress}
    />
  );
}
