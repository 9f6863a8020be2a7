import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useFormatters } from '../../context/MemberContext';
import { useTakeRepayment } from '../../hooks/ledger';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSheet } from '../../hooks/useSheet';
import { hasErrorCode, isOutcomeUnknown } from '../../services/apiErrors';
import type { CustomerAccountRead, RepaymentCreate } from '../../services/generated';
import { clampToZero } from '../../utils/decimal';
import { OpenShiftSheet } from '../shared/OpenShiftSheet';

export interface Repayment {
  submit: () => void;
  isRunning: boolean;
  /** Whether this very body was sent without an answer, so that it may have been stored. */
  isRetry: boolean;
  error: unknown;
  /** The sheet that asks about an overpayment or for a shift, while one is needed. Render it. */
  prompt: ReactNode;
}

/** Takes the repayment in `body`, and leads to its receipt. */
export function useRepayment(customer: CustomerAccountRead, body: RepaymentCreate): Repayment {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatShortMoney } = useFormatters();
  const mutation = useTakeRepayment(customer.id);
  const sheet = useSheet<'overpayment' | 'shift'>();
  const action = useAsyncAction(async () => {
    try {
      const entry = await mutation.mutateAsync(body);
      if (navigation.isFocused()) navigation.replace('RepaymentReceipt', { entryId: entry.id });
    } catch (error) {
      if (!hasErrorCode(error, 'no_open_shift')) throw error;
      sheet.open('shift');
    }
  });
  const isRetry =
    isOutcomeUnknown(action.error) && JSON.stringify(mutation.variables) === JSON.stringify(body);
  const advance = new Big(body.amount).minus(customer.balance);

  function renderPrompt(): ReactNode {
    if (sheet.name === null) return null;
    if (sheet.name === 'shift') {
      return (
        <OpenShiftSheet branchId={body.branchId} onOpened={action.run} onClose={sheet.close} />
      );
    }
    return (
      <ConfirmSheet
        title={t('customers.overpaymentTitle')}
        message={t('customers.overpaymentMessage', {
          name: customer.name,
          owed: formatShortMoney(clampToZero(new Big(customer.balance))),
          amount: formatShortMoney(body.amount),
          advance: formatShortMoney(advance),
        })}
        confirmLabel={t('customers.keepAsAdvance')}
        cancelLabel={t('customers.changeAmount')}
        onConfirm={action.run}
        onClose={sheet.close}
      />
    );
  }

  return {
    // On a retry the balance may already include this payment, which is then no overpayment.
    submit: () => (advance.gt(0) && !isRetry ? sheet.open('overpayment') : action.run()),
    isRunning: action.isRunning,
    isRetry,
    error: action.error,
    prompt: renderPrompt(),
  };
}
