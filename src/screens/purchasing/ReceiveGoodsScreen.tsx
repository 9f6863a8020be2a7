import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useMember } from '../../context/MemberContext';
import { GoodsReceiptForm } from './components/GoodsReceiptForm';
import { createPurchaseDraft, type DraftSupplier } from './purchaseDraft';

/** Receives goods that have no purchase order. */
export function ReceiveGoodsScreen({
  route,
}: StaticScreenProps<{ supplier: DraftSupplier } | undefined>): ReactNode {
  const { branch } = useMember();
  return (
    <GoodsReceiptForm
      subtitle={branch.name}
      branchId={branch.id}
      initialDraft={createPurchaseDraft(route.params?.supplier)}
    />
  );
}
