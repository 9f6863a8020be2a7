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
import { describeError, getApiError, hasErrorCode } from '../../services/apiErrors';
import type { SlipRead, SlipSettlement } from '../../services/generated';
import { needsShiftOrApproval, ShiftOrApprovalSheet } from '../shared/ShiftOrApprovalSheet';

export interface Settlement {
  settle: (body: SlipSettlement) => void;
  isRunning: boolean;
  error: unknown;
  /** The lines that the stock no longer covers. It is null again once the slip is edited. */
  shortLineIds: string[] | null;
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
  const [shortage, setShortage] = useState<{ revision: number; lineIds: string[] } | null>(null);

  const action = useAsyncAction(async (body: SlipSettlement) => {
    if (!isOnline) return showToast({ tone: 'danger', message: t('sales.paymentNeedsConnection') });
    try {
      await mutation.mutateAsync(body);
    } catch (error) {
      if (needsShiftOrApproval(error)) return setBlocked({ body, error });
      if (!hasErrorCode(error, 'stock_changed')) throw error;
      setShortage({ revision: slip.revision, lineIds: getApiError(error)?.lineIds ?? [] });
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

  function describeApproval(body: SlipSettlement, error: unknown): string {
    const charge = body.payments.find(({ method }) => method === 'ledger');
    if (!charge || !hasErrorCode(error, 'discount_cap_exceeded')) return describeError(error);
    // The server names only the first limit that is exceeded, but one PIN lifts both.
    return t('sales.approveDiscountAndCredit', {
      discount: formatMoney(slip.discountTotal),
      credit: formatMoney(charge.amount),
    });
  }

  return {
    settle: action.run,
    isRunning: action.isRunning,
    error: action.error,
    shortLineIds: shortage?.revision === slip.revision ? shortage.lineIds : null,
    isClosedElsewhere: slip.status !== 'pending' && !isPaidHere && !action.isRunning,
    prompt: blocked && (
      <ShiftOrApprovalSheet
        error={blocked.error}
        branchId={slip.branchId}
        approvalReason={describeApproval(blocked.body, blocked.error)}
        onShiftOpened={() => action.run(blocked.body)}
        onApprove={approval => mutation.mutateAsync({ ...blocked.body, approval })}
        onClose={() => setBlocked(null)}
      />
    ),
  };
}
