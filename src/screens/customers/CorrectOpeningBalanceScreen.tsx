import type { StaticScreenProps } from '@react-navigation/native';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/QueryScreen';
import { useFormatters } from '../../context/MemberContext';
import { useCorrectOpeningBalance, useLedgerEntry } from '../../hooks/ledger';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { LedgerEntryDetailRead } from '../../services/generated';
import { ZERO } from '../../utils/decimal';
import { formatMoneyInput, parseTypedAmount } from '../../utils/numberInput';
import {
  buildOpeningBalance,
  OpeningBalanceFields,
  openingBalanceSchema,
} from '../shared/OpeningBalanceFields';
import { CorrectionForm } from './components/CorrectionForm';
import { CORRECTION_FIELDS } from './correctionFields';
import { useBalanceEffects } from './useBalanceEffects';

const schema = openingBalanceSchema.shape(CORRECTION_FIELDS);

export function CorrectOpeningBalanceScreen({
  route,
}: StaticScreenProps<{ entryId: string }>): ReactNode {
  const { t } = useTranslation();
  const query = useLedgerEntry(route.params.entryId);
  return (
    <QueryScreen title={t('customers.correctOpeningBalance')} query={query}>
      {entry => <CorrectOpeningBalanceView entry={entry} />}
    </QueryScreen>
  );
}

function CorrectOpeningBalanceView({ entry }: { entry: LedgerEntryDetailRead }): ReactNode {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const correctOpeningBalance = useCorrectOpeningBalance(entry.id);
  const oldAmount = new Big(entry.amount);
  const form = useValidatedForm(schema, {
    isRemoval: false,
    reason: '',
    amount: formatMoneyInput(oldAmount.abs().toFixed()),
    isAdvance: oldAmount.lt(0),
    businessDate: entry.businessDate,
  });
  const [isRemoval, amountText, isAdvance, businessDate] = useWatch({
    control: form.control,
    name: ['isRemoval', 'amount', 'isAdvance', 'businessDate'],
  });
  const newAmount = isRemoval ? ZERO : parseTypedAmount(amountText).times(isAdvance ? -1 : 1);
  const balanceEffects = useBalanceEffects(entry.customerId, newAmount.minus(oldAmount));
  const dateEffect = {
    label: t('common.date'),
    before: formatFullDate(entry.businessDate),
    after: formatFullDate(businessDate),
  };
  return (
    <CorrectionForm
      title={t('customers.correctOpeningBalance')}
      subtitle={entry.customerName}
      form={form}
      effects={isRemoval ? balanceEffects : [...balanceEffects, dateEffect]}
      onSubmit={values =>
        correctOpeningBalance.mutateAsync({
          reason: values.reason,
          replacement: values.isRemoval ? null : buildOpeningBalance(values),
        })
      }
    >
      <OpeningBalanceFields />
    </CorrectionForm>
  );
}
