import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../../components/FormSheet';
import { useFormatters } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { useSetOpeningBalance } from '../../../hooks/ledger';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { CustomerRead } from '../../../services/generated';
import { positiveAmountSchema } from '../../../utils/validation';
import {
  buildOpeningBalance,
  OpeningBalanceFields,
  openingBalanceSchema,
} from '../../shared/OpeningBalanceFields';

const schema = openingBalanceSchema.shape({ amount: positiveAmountSchema });

interface OpeningBalanceSheetProps {
  customer: CustomerRead;
  onClose: () => void;
}

export function OpeningBalanceSheet({ customer, onClose }: OpeningBalanceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const showToast = useShowToast();
  const setOpeningBalance = useSetOpeningBalance(customer.id);
  const form = useValidatedForm(schema, { amount: '', isAdvance: false, businessDate: getToday() });
  return (
    <FormSheet
      title={t('customers.setOpeningBalance')}
      subtitle={customer.name}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
      onSubmit={async values => {
        await setOpeningBalance.mutateAsync(buildOpeningBalance(values));
        showToast({ message: t('customers.openingBalanceSaved') });
      }}
    >
      <FormProvider {...form}>
        <OpeningBalanceFields autoFocus />
      </FormProvider>
    </FormSheet>
  );
}
