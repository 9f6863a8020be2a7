import Big, { type BigSource } from 'big.js';
import { useTranslation } from 'react-i18next';

import type { CorrectionEffect } from '../../components/Corrections';
import type { SupplierRead } from '../../services/generated';
import { useFormatPayable } from './useFormatPayable';

/** What an entry adds to its supplier's payable. */
interface PayableChange {
  supplier: SupplierRead;
  amount: BigSource;
}

/** Returns how the payables change when `replacement` takes the place of `original`. */
export function usePayableEffects(
  original: PayableChange,
  replacement: PayableChange,
): CorrectionEffect[] {
  const { t } = useTranslation();
  const formatPayable = useFormatPayable();

  function buildEffect({ name, payable }: SupplierRead, change: BigSource): CorrectionEffect {
    return {
      label: t('suppliers.owedTo', { name }),
      before: formatPayable(payable),
      after: formatPayable(new Big(payable).plus(change)),
    };
  }

  const reversal = new Big(original.amount).neg();
  if (original.supplier.id === replacement.supplier.id) {
    return [buildEffect(original.supplier, reversal.plus(replacement.amount))];
  }
  return [
    buildEffect(original.supplier, reversal),
    buildEffect(replacement.supplier, replacement.amount),
  ];
}
