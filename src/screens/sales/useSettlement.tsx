import { CommonActions } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters, useMember } from '../../context/MemberContext';
import { useShowToast } from '../../context/ToastContext';
import { useSlipDrafts } from '../../hooks/slipDrafts';
import { useSettleSlip } from '../../hooks/slips';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { describeError, hasErrorCode } from '../../services/apiErrors';
import type { SlipRead, SlipSettlement } from '../../services/generated';
import { ApprovalSheet } from '../shared/ApprovalSheet';
import { OpenShiftSheet } from '../shared/OpenShiftSheet';

const PROMPT_CODES = ['no_open_shift', 'credit_limit_exceeded', 'discount_cap_exceeded'] as const;

export interface Settlement {
  settle: (body: SlipSettlement) => void;
  isRunning: boolean;
  error: unknown;
  /** Whether another phone has paid or cancelled the slip. */
  isClosedElsewhere: boolean;
  /** The sheet that asks for a shift or a manager PIN, while one is needed. Render it. */
  prompt: ReactNode;
}

/** Settles `slip`, asks for what the server still needs, and leads to the receipt. */
export function useSettlement(slip: SlipRead): Settlement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useMember();
  const { formatMoney } = useFormatters();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const drafts = useSlipDrafts();
  const mutation = useSettleSlip(slip.id);
  const [blocked, setBlocked] = useState<{ body: SlipSettlement; error: unknown } | null>(null);

  const action = useAsyncAction(async (body: SlipSettlement) => {
    if (!isOnline) return showToast({ tone: 'danger', message: t('sales.paymentNeedsConnection') });
    try {
      await mutation.mutateAsync(body);
    } catch (error) {
      if (!hasErrorCode(error, ...PROMPT_CODES)) throw error;
      setBlocked({ body, error });
    }
  });

  // The slip decides, not the response: a payment whose answer was lost shows up on a refetch.
  const isPaidHere = !mutation.isIdle && slip.status === 'settled' && slip.settledBy === member.id;
  const showReceipt = useEffectEvent(() => {
    drafts.remove(slip.id);
    navigation.dispatch(state => {
      const kept = state.routes.filter(({ name }) => name === 'Home' || name === 'Queue');
      const params = { slipId: slip.id, isFromQueue: kept.length > 1 };
      return CommonActions.reset({
        ...state,
        index: kept.length,
        routes: [...kept, { name: 'Paid', params }],
      });
    });
  });
  useEffect(() => {
    if (isPaidHere) showReceipt();
  }, [isPaidHere]);

  function renderPrompt(): ReactNode {
    if (!blocked) return null;
    const closePrompt = (): void => setBlocked(null);
    if (hasErrorCode(blocked.error, 'no_open_shift')) {
      return (
        <OpenShiftSheet
          branchId={slip.branchId}
          onOpened={() => action.run(blocked.body)}
          onClose={closePrompt}
        />
      );
    }
    // The server names only the first limit that is exceeded, but one PIN lifts both.
    const charge = blocked.body.payments.find(({ method }) => method === 'ledger');
    const reason =
      charge && hasErrorCode(blocked.error, 'discount_cap_exceeded')
        ? t('sales.approveDiscountAndCredit', {
            discount: formatMoney(slip.discountTotal),
            credit: formatMoney(charge.amount),
          })
        : describeError(blocked.error);
    return (
      <ApprovalSheet
        branchId={slip.branchId}
        reason={reason}
        onApprove={approval => mutation.mutateAsync({ ...blocked.body, approval })}
        onClose={closePrompt}
      />
    );
  }

  return {
    settle: action.run,
    isRunning: action.isRunning,
    error: action.error,
    isClosedElsewhere: slip.status !== 'pending' && !isPaidHere && !action.isRunning,
    prompt: renderPrompt(),
  };
}
