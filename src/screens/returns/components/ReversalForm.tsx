import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import type { QueryState } from '../../../components/QueryScreen';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { TotalLine } from '../../../components/TotalLine';
import { useFormatters } from '../../../context/MemberContext';
import type { ApiMutation } from '../../../hooks/useApiMutation';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { isOutcomeUnknown, isRefusal } from '../../../services/apiErrors';
import type {
  ReversalKind,
  ReversalPreview,
  ReversalRead,
  SlipRead,
} from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { needsShiftOrApproval, ShiftOrApprovalSheet } from '../../shared/ShiftOrApprovalSheet';

interface ReversalFormProps<Values extends FieldValues, Body> {
  kind: ReversalKind;
  slip: SlipRead;
  /** The branch whose drawer pays and whose manager approves. */
  branchId: string;
  preview: QueryState<ReversalPreview>;
  form: UseFormReturn<Values>;
  buildBody: (values: Values) => Body;
  mutation: ApiMutation<Body, ReversalRead>;
  submitLabel: string;
  onSaved: (reversal: ReversalRead) => void;
  children: ReactNode;
}

/** The frame of a void or return. It asks in place for a shift or a manager PIN. */
export function ReversalForm<Values extends FieldValues, Body>(
  props: ReversalFormProps<Values, Body>,
): ReactNode {
  const { kind, slip, branchId, preview, form, buildBody, mutation, submitLabel, children } = props;
  const { t } = useTranslation();
  const { formatMoney, formatShortAmount } = useFormatters();
  const { isDirty } = useFormState({ control: form.control });
  const [blocked, setBlocked] = useState<{ body: Body; error: unknown } | null>(null);
  const submission = useFormSubmit(form, async values => {
    const body = buildBody(values);
    try {
      await mutation.mutateAsync(body);
    } catch (error) {
      if (!needsShiftOrApproval(error)) throw error;
      setBlocked({ body, error });
    }
  });

  // Leaving waits for the render in which the discard guard is off.
  const leaveScreen = useEffectEvent(props.onSaved);
  useEffect(() => {
    if (mutation.data) leaveScreen(mutation.data);
  }, [mutation.data]);

  const isVoid = kind === 'void';
  // A lost response may hide a stored reversal, which the preview then refuses to repeat.
  const isRetry = isOutcomeUnknown(submission.error);
  const total = isRefusal(preview.error) && !isRetry ? undefined : preview.data?.total;
  const amount = formatMoney(total ?? 0);
  const ledgerRefund = total && preview.data?.refunds.find(({ method }) => method === 'ledger');

  return (
    <Screen
      title={t(isVoid ? 'returns.voidSlip' : 'returns.return')}
      subtitle={joinParts(t('sales.slipNumber', { number: slip.number }), slip.customerName)}
      footer={
        <>
          <ErrorBanner error={submission.error} />
          <TotalLine
            label={t('returns.toRefund')}
            caption={
              ledgerRefund &&
              t('returns.offLedger', { amount: formatShortAmount(ledgerRefund.amount) })
            }
            value={amount}
          />
          <Button
            variant={isVoid ? 'danger' : 'primary'}
            label={isRetry ? t('common.retry') : submitLabel}
            isDisabled={total === undefined}
            isLoading={submission.isRunning || mutation.isSuccess}
            onPress={submission.run}
          />
        </>
      }
    >
      <ScrollContent>{children}</ScrollContent>
      <DiscardGuard isActive={isDirty && !mutation.isSuccess} />
      {blocked && (
        <ShiftOrApprovalSheet
          error={blocked.error}
          branchId={branchId}
          approvalReason={t(isVoid ? 'returns.approveVoid' : 'returns.approveReturn', {
            amount,
            number: slip.number,
          })}
          onShiftOpened={submission.run}
          onApprove={approval => mutation.mutateAsync({ ...blocked.body, approval })}
          onClose={() => setBlocked(null)}
        />
      )}
    </Screen>
  );
}
