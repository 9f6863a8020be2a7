import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../context/ToastContext';
import { findCashRefund, listRemnantIds } from '../../domain/reversals';
import { getSlipCustomer } from '../../domain/slipDraft';
import { useSlipDrafts } from '../../hooks/slipDrafts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ReversalRead, SlipRead } from '../../services/generated';

/** Leads from a return of `slip` into a new slip, which the cash refund goes towards. */
export function useStartExchange(slip: SlipRead): (reversal: ReversalRead) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const drafts = useSlipDrafts();
  return reversal => {
    drafts.start({ exchangeCredit: findCashRefund(reversal), customer: getSlipCustomer(slip) });
    navigation.replace('SlipBuilder');
    const rollIds = listRemnantIds(reversal);
    const printLabels = {
      label: t('returns.printLabels', { count: rollIds.length }),
      onPress: () => navigation.navigate('Labels', { rollIds }),
    };
    showToast({
      message: t('returns.returnSaved'),
      action: rollIds.length > 0 ? printLabels : undefined,
    });
  };
}
