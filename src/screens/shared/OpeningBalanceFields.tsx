import Big from 'big.js';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, type InferType, object, string } from 'yup';

import { ChipGroup } from '../../components/Chip';
import { DateField } from '../../components/DateField';
import { MoneyField } from '../../components/MoneyField';
import { useFormatters } from '../../context/MemberContext';
import type { OpeningBalanceCreate } from '../../services/generated';
import { amountSchema } from '../../utils/validation';

export const openingBalanceSchema = object({
  amount: amountSchema,
  isAdvance: boolean().defined(),
  businessDate: string().defined(),
});

type OpeningBalanceValues = InferType<typeof openingBalanceSchema>;

export function buildOpeningBalance(values: OpeningBalanceValues): OpeningBalanceCreate {
  const amount = new Big(values.amount || 0).times(values.isAdvance ? -1 : 1);
  return { amount: amount.toFixed(2), businessDate: values.businessDate };
}

/** The texts default to those for a customer. */
interface OpeningBalanceFieldsProps {
  hint?: string;
  owedLabel?: string;
  autoFocus?: boolean;
}

/** Edits the fields of `openingBalanceSchema` in the enclosing `FormProvider`. */
export function OpeningBalanceFields(props: OpeningBalanceFieldsProps): ReactNode {
  const { hint, owedLabel, autoFocus } = props;
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const form = useFormContext<OpeningBalanceValues>();
  const { control } = form;
  const amount = useWatch({ control, name: 'amount' });
  const isAdvance = useController({ control, name: 'isAdvance' }).field;
  const businessDate = useController({ control, name: 'businessDate' }).field;
  return (
    <>
      <MoneyField
        form={form}
        name="amount"
        autoFocus={autoFocus}
        placeholder="0"
        label={t('customers.openingBalance')}
        hint={hint ?? t('customers.openingBalanceHint')}
      />
      {amount !== '' && (
        <>
          <ChipGroup
            options={[
              { value: false, label: owedLabel ?? t('customers.owesYou') },
              { value: true, label: t('customers.paidInAdvance') },
            ]}
            value={isAdvance.value}
            onChange={isAdvance.onChange}
          />
          <DateField
            label={t('customers.openingBalanceDate')}
            value={businessDate.value}
            maxDate={getToday()}
            onChange={businessDate.onChange}
          />
        </>
      )}
    </>
  );
}
