import { useTranslation } from 'react-i18next';

import { findCashRefund, listRemnantIds } from '../../domain/reversals';
import { getSlipCustomer } from '../../domain/slipDraft';
import { useSlipDrafts } from '../../hooks/slipDrafts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ReversalRead, SlipRead } from '../../services/generated';
import { useRemnantToast } from '../shared/useRemnantToast';

/** Leads from a return of `slip` into a new slip, which the cash refund goes towards. */
export function useStartExchange(slip: SlipRead): (reversal: ReversalRead) => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showRemnantToast = useRemnantToast();
  const drafts = useSlipDrafts();
  return reversal => {
    drafts.start({ exchangeCredit: findCashRefund(reversal), customer: getSlipCustomer(slip) });
    navigation.replace('SlipBuilder');
    showRemnantToast(t('returns.returnSaved'), {
      rollIds: listRemnantIds(reversal),
      branchId: reversal.branchId,
    });
  };
}
