import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useFormatters, useMember } from '../../../context/MemberContext';
import type { DashboardRead } from '../../../services/generated';

interface BranchOverviewProps {
  dashboard: DashboardRead;
  onShowBranch: (branchId: string) => void;
}

export function BranchOverview({ dashboard, onShowBranch }: BranchOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { ownBranches } = useMember();
  const { formatShortMoney } = useFormatters();
  return (
    <RowGroup>
      {ownBranches.map(({ id, name }) => {
        const sales = dashboard.sales?.byBranch.find(({ branchId }) => branchId === id);
        const isOpen = dashboard.openShiftBranchIds.includes(id);
        return (
          <ListRow
            key={id}
            icon="storefront-outline"
            tone={isOpen ? 'success' : 'neutral'}
            title={name}
            subtitle={t(isOpen ? 'shifts.shiftOpen' : 'shifts.noShift')}
            value={formatShortMoney(sales?.grossSales ?? 0)}
            valueCaption={t('sales.slipCount', { count: sales?.slipCount ?? 0 })}
            onPress={() => onShowBranch(id)}
          />
        );
      })}
    </RowGroup>
  );
}
