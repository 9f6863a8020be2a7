import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../context/MemberContext';
import type { SupplierRead } from '../../../services/generated';

interface SupplierRowProps {
  supplier: SupplierRead;
  onPress: () => void;
}

export function SupplierRow({ supplier, onPress }: SupplierRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortAmount } = useFormatters();
  const payable = new Big(supplier.payable);
  return (
    <ListRow
      leading={<Avatar name={supplier.name} />}
      title={supplier.name}
      subtitle={supplier.phone}
      value={payable.eq(0) ? undefined : formatShortAmount(payable.abs())}
      badge={payable.lt(0) && { tone: 'success', label: t('suppliers.advance') }}
      onPress={onPress}
    />
  );
}
