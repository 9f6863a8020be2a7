import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ContactFields } from '../../../components/ContactFields';
import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { useCreateSupplier, useUpdateSupplier } from '../../../hooks/suppliers';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { SupplierRead } from '../../../services/generated';
import { convertToLatinDigits } from '../../../utils/numberInput';
import { nameSchema, noteSchema, shortTextSchema } from '../../../utils/validation';
import { openingBalanceSchema } from '../../shared/OpeningBalanceFields';
import { buildOpeningPayable, OpeningPayableFields } from './OpeningPayableSheets';

const schema = openingBalanceSchema.shape({
  name: nameSchema,
  phone: shortTextSchema.transform(convertToLatinDigits),
  note: noteSchema,
});

interface SupplierFormSheetProps {
  /** The supplier to edit. Without one, the sheet adds a supplier. */
  supplier?: SupplierRead;
  initialName?: string;
  onSaved?: (supplier: SupplierRead) => void;
  onClose: () => void;
}

export function SupplierFormSheet(props: SupplierFormSheetProps): ReactNode {
  const { supplier, initialName = '', onSaved, onClose } = props;
  const { t } = useTranslation();
  const { hasPermission } = useMember();
  const showToast = useShowToast();
  const createSupplier = useCreateSupplier();
  const updateSupplier = useUpdateSupplier();
  const form = useValidatedForm(schema, {
    name: supplier?.name ?? initialName,
    phone: supplier?.phone ?? '',
    note: supplier?.note ?? '',
    amount: '',
    isAdvance: false,
    businessDate: useFormatters().getToday(),
  });
  return (
    <FormSheet
      title={t(supplier ? 'suppliers.edit' : 'suppliers.add')}
      form={form}
      submitLabel={t('suppliers.save')}
      onClose={onClose}
      onSubmit={async ({ name, phone, note, ...opening }) => {
        const fields = { name, phone, note };
        const saved = supplier
          ? await updateSupplier.mutateAsync({ ...fields, id: supplier.id })
          : await createSupplier.mutateAsync({ ...fields, ...buildOpeningPayable(opening) });
        showToast({ message: t('suppliers.saved') });
        onSaved?.(saved);
      }}
    >
      <FormProvider {...form}>
        <ContactFields autoFocus={!supplier} next="note" />
        <FormField
          form={form}
          name="note"
          label={t('common.note')}
          placeholder={t('suppliers.notePlaceholder')}
        />
        {!supplier && hasPermission('manage_credit') && <OpeningPayableFields />}
      </FormProvider>
    </FormSheet>
  );
}
