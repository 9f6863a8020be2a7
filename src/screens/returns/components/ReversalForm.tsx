import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { TotalLine } from '../../../components/TotalLine';
import { useFormatters } from '../../../context/MemberContext';
import type { ApiMutation } from '../../../hooks/useApiMutation';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { hasErrorCode, isRefusal } from '../../../services/apiErrors';
import type { ReversalKind, ReversalRead, SlipRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { ApprovalSheet } from '../../shared/ApprovalSheet';
import { OpenShiftSheet } from '../../shared/OpenShiftSheet';

interface ReversalFormProps<Values extends FieldValues, Body> {
  kind: ReversalKind;
  slip: SlipRead;
  /** The branch whose drawer pays and whose manager approves. */
  branchId: string;
  /** From the preview. The form cannot be submitted without it. */
  total: string | undefined;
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
  const { kind, slip, branchId, total, form, buildBody, mutation, submitLabel, children } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { isDirty } = useFormState({ control: form.control });
  const [blocked, setBlocked] = useState<{ body: Body; error: unknown } | null>(null);
  const submission = useFormSubmit(form, async values => {
    const body = buildBody(values);
    try {
      await mutation.mutateAsync(body);
    } catch (error) {
      if (!hasErrorCode(error, 'no_open_shift', 'approval_required')) throw error;
      setBlocked({ body, error });
    }
  });

  // Leaving waits for the render in which the discard guard is off.
  const leaveScreen = useEffectEvent(props.onSaved);
  useEffect(() => {
    if (mutation.data) leaveScreen(mutation.data);
  }, [mutation.data]);

  const isVoid = kind === 'void';
  const isRetry = Boolean(submission.error) && !isRefusal(submission.error);
  const amount = formatMoney(total ?? 0);
  const closePrompt = (): void => setBlocked(null);
  return (
    <Screen
      title={t(isVoid ? 'returns.voidSlip' : 'returns.return')}
      subtitle={joinParts(t('sales.slipNumber', { number: slip.number }), slip.customerName)}
      footer={
        <>
          <ErrorBanner error={submission.error} />
          <TotalLine label={t('returns.toRefund')} value={amount} />
          <Button
            variant={isVoid ? 'danger' : 'primary'}
            label={isRetry ? t('common.retry') : submitLabel}
            isDisabled={total === undefined && !isRetry}
            isLoading={submission.isRunning || mutation.isSuccess}
            onPress={submission.run}
          />
        </>
      }
    >
      <ScrollContent>{children}</ScrollContent>
      <DiscardGuard isActive={isDirty && !mutation.isSuccess} />
      {hasErrorCode(blocked?.error, 'no_open_shift') && (
        <OpenShiftSheet branchId={branchId} onOpened={submission.run} onClose={closePrompt} />
      )}
      {blocked && hasErrorCode(blocked.error, 'approval_required') && (
        <ApprovalSheet
          branchId={branchId}
          reason={t(isVoid ? 'returns.approveVoid' : 'returns.approveReturn', {
            amount,
            number: slip.number,
          })}
          onApprove={approval => mutation.mutateAsync({ ...blocked.body, approval })}
          onClose={closePrompt}
        />
      )}
    </Screen>
  );
}
