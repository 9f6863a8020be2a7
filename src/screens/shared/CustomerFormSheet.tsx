import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ContactFields } from '../../components/ContactFields';
import { FormSheet } from '../../components/FormSheet';
import { MoneyField } from '../../components/MoneyField';
import { useFormatters, useMember } from '../../context/MemberContext';
import { useShowToast } from '../../context/ToastContext';
import { useCreateCustomer, useUpdateCustomer } from '../../hooks/customers';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { CustomerAccountRead, CustomerRead } from '../../services/generated';
import { convertToLatinDigits, formatMoneyInput } from '../../utils/numberInput';
import { amountSchema, nameSchema, shortTextSchema } from '../../utils/validation';
import {
  buildOpeningBalance,
  OpeningBalanceFields,
  openingBalanceSchema,
} from './OpeningBalanceFields';

const PHONE_PATTERN = /^\+?[\d ()-]+$/;

const schema = openingBalanceSchema.shape({
  name: nameSchema,
  phone: shortTextSchema.transform(convertToLatinDigits),
  creditLimit: amountSchema,
});

interface CustomerFormSheetProps {
  /** The customer to edit. Without one, the sheet adds a customer. */
  customer?: CustomerAccountRead;
  /** Prefills a new customer's name or, if it is a number, phone. */
  search?: string;
  onSaved?: (customer: CustomerRead) => void;
  onClose: () => void;
}

export function CustomerFormSheet(props: CustomerFormSheetProps): ReactNode {
  const { customer, search = '', onSaved, onClose } = props;
  const { t } = useTranslation();
  const { getToday } = useFormatters();
  const canManageCredit = useMember().hasPermission('manage_credit');
  const showToast = useShowToast();
  const createCustomer = useCreateCustomer();
  const updateCustomer = useUpdateCustomer();
  const isPhoneSearch = PHONE_PATTERN.test(convertToLatinDigits(search));
  const form = useValidatedForm(schema, {
    name: customer?.name ?? (isPhoneSearch ? '' : search),
    phone: customer?.phone ?? (isPhoneSearch ? search : ''),
    creditLimit: formatMoneyInput(customer?.creditLimit),
    amount: '',
    isAdvance: false,
    businessDate: getToday(),
  });
  return (
    <FormSheet
      title={t(customer ? 'customers.editCustomer' : 'customers.newCustomer')}
      form={form}
      submitLabel={t('customers.saveCustomer')}
      onClose={onClose}
      onSubmit={async values => {
        const creditLimit = canManageCredit ? values.creditLimit || '0' : undefined;
        const fields = { name: values.name, phone: values.phone, creditLimit };
        const opening = buildOpeningBalance(values);
        const saved = customer
          ? await updateCustomer.mutateAsync({ ...fields, id: customer.id })
          : await createCustomer.mutateAsync({
              ...fields,
              openingBalance: opening.amount,
              openingBalanceDate: opening.businessDate,
            });
        showToast({ message: t('customers.customerSaved') });
        onSaved?.(saved);
      }}
    >
      <FormProvider {...form}>
        <ContactFields autoFocus={!customer} next={canManageCredit ? 'creditLimit' : undefined} />
        {canManageCredit && (
          <MoneyField
            form={form}
            name="creditLimit"
            next={customer ? undefined : 'amount'}
            placeholder="0"
            label={t('customers.creditLimit')}
            hint={t('customers.creditLimitHint')}
          />
        )}
        {canManageCredit && !customer && <OpeningBalanceFields />}
      </FormProvider>
      {!canManageCredit && !customer && (
        <AppText preset="caption" color="textSecondary">
          {t('customers.ownerSetsLimit')}
        </AppText>
      )}
    </FormSheet>
  );
}
