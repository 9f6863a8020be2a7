import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedPickerSheet } from '../../../components/PagedPickerSheet';
import { useSuppliers } from '../../../hooks/suppliers';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { SupplierRead } from '../../../services/generated';
import { convertToLatinDigits } from '../../../utils/numberInput';
import { SupplierFormSheet } from './SupplierFormSheet';
import { SupplierRow } from './SupplierRow';

interface SupplierPickerSheetProps {
  onPick: (supplier: SupplierRead) => void;
  onClose: () => void;
}

export function SupplierPickerSheet({ onPick, onClose }: SupplierPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const suppliers = useSuppliers(useDebouncedValue(convertToLatinDigits(search.trim())));

  function pickSupplier(supplier: SupplierRead): void {
    onClose();
    onPick(supplier);
  }

  return (
    <PagedPickerSheet
      title={t('suppliers.choose')}
      searchField={{ placeholder: t('suppliers.search'), value: search, onChangeText: setSearch }}
      query={suppliers}
      renderItem={supplier => (
        <SupplierRow supplier={supplier} onPress={() => pickSupplier(supplier)} />
      )}
      empty={{
        icon: 'business-outline',
        title: t('suppliers.empty'),
        message: t('suppliers.emptyHint'),
      }}
      addAction={{ icon: 'add', label: t('suppliers.add'), onPress: () => setIsAdding(true) }}
      onClose={onClose}
    >
      {isAdding && (
        <SupplierFormSheet
          initialName={search}
          onSaved={pickSupplier}
          onClose={() => setIsAdding(false)}
        />
      )}
    </PagedPickerSheet>
  );
}
