import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '../../../components/FormField';
import { Row } from '../../../components/Layout';
import { useMember } from '../../../context/MemberContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { formatNumberInput } from '../../../utils/numberInput';
import { ActionRow } from '../../shared/ActionRow';
import { BarcodeField } from '../../shared/BarcodeField';
import type { VariantFormProps } from '../productForm';
import { BranchPriceList } from './BranchPriceList';

export function VariantDetails({ form, product, index }: VariantFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { business, branch, hasSeveralBranches } = useMember();
  const name = `variants.${index}` as const;
  const { variantId, archived } = useWatch({ control: form.control, name });
  const isFabric = useWatch({ control: form.control, name: 'unit' }) === 'meter';
  return (
    <>
      <Row align="flex-start">
        <FormField
          form={form}
          name={`${name}.color`}
          next={`${name}.size`}
          fills
          label={t('catalogue.color')}
          placeholder={t('common.optional')}
        />
        <FormField
          form={form}
          name={`${name}.size`}
          next={`${name}.barcode`}
          fills
          label={t('catalogue.size')}
          placeholder={t('common.optional')}
        />
      </Row>
      <BarcodeField form={form} name={`${name}.barcode`} next={`${name}.lowStockThreshold`} />
      <FormField
        form={form}
        name={`${name}.lowStockThreshold`}
        kind="decimal"
        label={t('catalogue.lowStockThreshold')}
        placeholder={formatNumberInput(business.lowStockThreshold)}
        suffix={isFabric ? t('common.meterSymbol') : undefined}
      />
      {hasSeveralBranches && <BranchPriceList product={product} variantId={variantId} />}
      {variantId !== null && (
        <ActionRow
          actions={[
            {
              icon: 'layers-outline',
              label: t('catalogue.showStock'),
              onPress: () => navigation.navigate('StockItem', { variantId, branchId: branch.id }),
            },
            {
              icon: archived ? 'arrow-undo-outline' : 'archive-outline',
              label: t(archived ? 'catalogue.restoreVariant' : 'catalogue.archiveVariant'),
              onPress: () => form.setValue(`${name}.archived`, !archived, { shouldDirty: true }),
            },
          ]}
        />
      )}
    </>
  );
}
