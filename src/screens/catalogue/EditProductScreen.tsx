import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormScreen } from '../../components/FormScreen';
import { QueryScreen } from '../../components/QueryScreen';
import { useMember } from '../../context/MemberContext';
import { useShowToast } from '../../context/ToastContext';
import { useProduct, useUpdateProduct } from '../../hooks/products';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { ProductRead } from '../../services/generated';
import { ProductFields } from './components/ProductFields';
import {
  buildProductBody,
  buildProductValues,
  productSchema,
  type ProductValues,
} from './productForm';

export function EditProductScreen({ route }: StaticScreenProps<{ productId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('catalogue.editProduct')} query={useProduct(route.params.productId)}>
      {product => <EditProductForm product={product} />}
    </QueryScreen>
  );
}

function EditProductForm({ product }: { product: ProductRead }): ReactNode {
  const { t } = useTranslation();
  const { branch } = useMember();
  const showToast = useShowToast();
  const updateProduct = useUpdateProduct(product.id);
  const form = useValidatedForm(productSchema, buildProductValues(product));
  const { isDirty, dirtyFields, defaultValues } = form.formState;
  const [isConfirming, setIsConfirming] = useState(false);
  const action = product.archived ? 'restore' : 'archive';

  // The form may have opened on the phone's stored copy, ahead of the server's answer. A reset
  // collapses the variant cards, so it is skipped when only a branch price has changed.
  const showLatestValues = useEffectEvent((latest: ProductRead) => {
    const values = buildProductValues(latest);
    if (!isDirty && JSON.stringify(values) !== JSON.stringify(defaultValues)) form.reset(values);
  });
  useEffect(() => showLatestValues(product), [product]);

  async function saveProduct(values: ProductValues): Promise<void> {
    // A goods receipt may have moved the cost since the form opened.
    const costPrice = dirtyFields.costPrice ? values.costPrice : undefined;
    await updateProduct.mutateAsync({ ...buildProductBody(values, branch.id), costPrice });
    showToast({ message: t('catalogue.productSaved') });
  }

  async function toggleArchived(): Promise<void> {
    await updateProduct.mutateAsync({ archived: !product.archived });
    showToast({ message: t(`catalogue.${action}Done`) });
  }

  return (
    <FormScreen
      title={t('catalogue.editProduct')}
      subtitle={product.name}
      actions={[
        !product.archived && {
          icon: 'archive-outline',
          label: t('catalogue.archive'),
          onPress: () => setIsConfirming(true),
        },
      ]}
      form={form}
      submitLabel={t('catalogue.saveProduct')}
      onSubmit={saveProduct}
    >
      {product.archived && (
        <>
          <Banner
            icon="archive-outline"
            title={t('catalogue.archiveDone')}
            message={t('catalogue.archiveHint')}
          />
          <Button
            variant="secondary"
            icon="arrow-undo-outline"
            label={t('catalogue.restore')}
            onPress={() => setIsConfirming(true)}
          />
        </>
      )}
      <ProductFields form={form} product={product} />
      {isConfirming && (
        <ConfirmSheet
          title={t(`catalogue.${action}Title`)}
          message={t(`catalogue.${action}Hint`)}
          confirmLabel={t(`catalogue.${action}`)}
          isDestructive={!product.archived}
          onConfirm={toggleArchived}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </FormScreen>
  );
}
