import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../context/ToastContext';
import type { PurchaseOrderContent } from '../../../services/generated';
import { MAX_NOTE_LENGTH } from '../../../utils/validation';
import { buildOrderLines } from '../purchaseDraft';
import type { DraftState } from '../usePurchaseDraft';
import { DraftForm } from './DraftForm';

interface OrderFormProps {
  title: string;
  subtitle: string;
  branchId: string;
  state: DraftState;
  onSave: (content: PurchaseOrderContent) => Promise<void>;
}

export function OrderForm({ onSave, ...props }: OrderFormProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { draft, clearStoredCopy } = props.state;
  return (
    <DraftForm
      {...props}
      entersRolls={false}
      textField={{ label: t('purchasing.orderNote'), multiline: true, maxLength: MAX_NOTE_LENGTH }}
      submitLabel={t('purchasing.saveOrder')}
      onSubmit={async ({ id }) => {
        await onSave({ supplierId: id, note: draft.text, lines: buildOrderLines(draft.groups) });
        clearStoredCopy();
        showToast({ message: t('purchasing.orderSaved') });
      }}
    />
  );
}
