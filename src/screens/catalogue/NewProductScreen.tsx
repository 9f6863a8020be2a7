import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/FormScreen';
import { useMember } from '../../context/MemberContext';
import { useShowToast } from '../../context/ToastContext';
import { useCreateProduct } from '../../hooks/products';
import { useTaxRates } from '../../hooks/taxRates';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { ProductFields } from './components/ProductFields';
import { BLANK_PRODUCT, buildProductBody, productSchema } from './productForm';

export function NewProductScreen(): ReactNode {
  const { t } = useTranslation();
  const { branch } = useMember();
  const showToast = useShowToast();
  const createProduct = useCreateProduct();
  const taxRates = useTaxRates().data ?? [];
  const soleTaxRate = taxRates.length === 1 ? taxRates[0] : undefined;
  const form = useValidatedForm(productSchema, {
    ...BLANK_PRODUCT,
    taxRateId: soleTaxRate?.id ?? BLANK_PRODUCT.taxRateId,
  });
  return (
    <FormScreen
      title={t('catalogue.newProduct')}
      subtitle={t('catalogue.stockGoesTo', { branch: branch.name })}
      form={form}
      submitLabel={t('catalogue.saveProduct')}
      onSubmit={async values => {
        await createProduct.mutateAsync(buildProductBody(values, branch.id));
        showToast({ message: t('catalogue.productSaved') });
      }}
    >
      <ProductFields form={form} />
    </FormScreen>
  );
}
