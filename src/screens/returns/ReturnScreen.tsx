import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { FormField } from '../../components/FormField';
import { QueryScreen } from '../../components/QueryScreen';
import { SectionTitle } from '../../components/SectionTitle';
import { useMember } from '../../context/MemberContext';
import { chooseRefundMethod } from '../../domain/reversals';
import { useCreateReturn, useReturnPreview } from '../../hooks/reversals';
import { useSlip } from '../../hooks/slips';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { SlipRead } from '../../services/generated';
import { RefundBreakdown } from './components/RefundBreakdown';
import { RefundFields } from './components/RefundFields';
import { ReturnLinePicker } from './components/ReturnLinePicker';
import { ReversalForm } from './components/ReversalForm';
import { buildReturnContent, returnSchema } from './returnForm';
import { useStartExchange } from './useStartExchange';

export function ReturnScreen({ route }: StaticScreenProps<{ slipId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('returns.return')} query={useSlip(route.params.slipId)}>
      {slip => <ReturnView slip={slip} />}
    </QueryScreen>
  );
}

function ReturnView({ slip }: { slip: SlipRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch, getBranch } = useMember();
  const startExchange = useStartExchange(slip);
  const form = useValidatedForm(returnSchema, {
    lines: [],
    isExchange: false,
    refundMethod: chooseRefundMethod(slip.payments),
    cardRef: '',
    reason: '',
  });
  const isExchange = useWatch({ control: form.control, name: 'isExchange' });
  const content = useWatch({ control: form.control, compute: buildReturnContent });
  const preview = useReturnPreview(slip.id, content);
  const onlyReducesDebt =
    content.refundMethod !== 'ledger' &&
    !preview.isPlaceholderData &&
    Boolean(preview.data?.refunds.every(({ method }) => method === 'ledger'));
  return (
    <ReversalForm
      kind="return"
      slip={slip}
      branchId={branch.id}
      preview={preview}
      form={form}
      buildBody={({ cardRef, reason }) => ({ ...content, cardRef, reason, branchId: branch.id })}
      mutation={useCreateReturn(slip.id)}
      submitLabel={t(isExchange ? 'returns.startExchange' : 'returns.confirmRefund')}
      onSaved={reversal =>
        isExchange
          ? startExchange(reversal)
          : navigation.replace('Reversal', { reversalId: reversal.id, isNew: true })
      }
    >
      {slip.branchId !== branch.id && (
        <Banner
          tone="brand"
          icon="storefront-outline"
          title={t('returns.soldElsewhere', { branch: getBranch(slip.branchId).name })}
          message={t('returns.soldElsewhereHint')}
        />
      )}
      <ReturnLinePicker
        slipLines={slip.lines}
        preview={preview.data}
        value={content.lines}
        onChange={lines => form.setValue('lines', lines, { shouldDirty: true })}
      />
      {content.lines.length > 0 && (
        <>
          <SectionTitle title={t('returns.refundOrExchange')} />
          <RefundFields
            form={form}
            hasCustomer={slip.customerId !== null}
            onlyReducesDebt={onlyReducesDebt}
          />
          <RefundBreakdown preview={preview} isExchange={isExchange} />
          <FormField
            form={form}
            name="reason"
            label={t('common.reason')}
            placeholder={t('common.optional')}
          />
        </>
      )}
    </ReversalForm>
  );
}
