import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useMember } from '../../context/MemberContext';
import { ReceiptForm } from './components/ReceiptForm';
import { createDraft, type DraftSupplier } from './purchaseDraft';

/** Receives goods that have no purchase order. */
export function ReceiveGoodsScreen({
  route,
}: StaticScreenProps<{ supplier: DraftSupplier } | undefined>): ReactNode {
  const { branch } = useMember();
  return (
    <ReceiptForm
      subtitle={branch.name}
      branchId={branch.id}
      initialDraft={createDraft(route.params?.supplier)}
    />
  );
}
