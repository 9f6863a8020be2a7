import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../../components/TextField';
import type { DraftSupplier } from '../purchaseDraft';

interface SupplierFieldProps {
  supplier: DraftSupplier | null;
  error?: string;
  onPress: () => void;
}

export function SupplierField({ supplier, ...props }: SupplierFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PickerField
      icon="business-outline"
      label={t('suppliers.supplier')}
      placeholder={t('suppliers.choose')}
      text={supplier?.name}
      {...props}
    />
  );
}
