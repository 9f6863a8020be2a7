import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters, useMember } from '../../../context/MemberContext';
import type { PayablesRead } from '../../../services/generated';
import { isPositive } from '../../../utils/decimal';
import { joinParts } from '../../../utils/formatters';
import { AmountCard } from '../../shared/AmountCard';

export function PayablesCard({ payables }: { payables: PayablesRead }): ReactNode {
  const { t } = useTranslation();
  const { hasSeveralBranches } = useMember();
  const { formatShortMoney } = useFormatters();
  const { totalPayable, totalAdvance, owedSupplierCount } = payables;
  return (
    <AmountCard
      label={t('suppliers.youOwe')}
      amount={formatShortMoney(totalPayable)}
      badge={
        owedSupplierCount > 0 && {
          label: t('suppliers.supplierCount', { count: owedSupplierCount }),
        }
      }
      caption={joinParts(
        hasSeveralBranches && t('common.allBranches'),
        isPositive(totalAdvance) &&
          t('suppliers.advanceTotal', { amount: formatShortMoney(totalAdvance) }),
      )}
    />
  );
}
