import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSheet } from '../../components/FormSheet';
import { MoneyField } from '../../components/MoneyField';
import { QueryFallback } from '../../components/QueryScreen';
import { Sheet } from '../../components/Sheet';
import { Skeleton } from '../../components/Skeleton';
import { Swatch } from '../../components/Swatch';
import { useFormatters, useMember } from '../../context/MemberContext';
import { useShowToast } from '../../context/ToastContext';
import { useProduct, useSetBranchPrice } from '../../hooks/products';
import { useRecordForm } from '../../hooks/useRecordForm';
import { joinParts } from '../../utils/formatters';
import { formatMoneyInput } from '../../utils/numberInput';
import { amountSchema } from '../../utils/validation';

const schema = object({ price: amountSchema });

interface BranchPriceSheetProps {
  productId: string;
  variantId: string;
  branchId: string;
  onClose: () => void;
}

/** Sets or removes the price that one branch charges for a variant in place of the base price. */
export function BranchPriceSheet(props: BranchPriceSheetProps): ReactNode {
  const { productId, variantId, branchId, onClose } = props;
  const { t } = useTranslation();
  const { getBranch } = useMember();
  const { formatShortMoney } = useFormatters();
  const showToast = useShowToast();
  const setBranchPrice = useSetBranchPrice();
  const productQuery = useProduct(productId);
  const product = productQuery.data;
  const variant = product?.variants.find(({ id }) => id === variantId);
  const override = variant?.branchPrices.find(price => price.branchId === branchId);
  const form = useRecordForm(schema, { price: formatMoneyInput(override?.price) });

  async function savePrice({ price }: { price: string }): Promise<boolean> {
    // Until the product has loaded, the blank price would remove an override that was never shown.
    if (!product) return false;
    await setBranchPrice.mutateAsync({ branchId, variantId, price: price || null });
    showToast({ message: t('catalogue.branchPriceSaved') });
    return true;
  }

  const priceLabel = t('catalogue.branchPriceTitle', { branch: getBranch(branchId).name });
  if (!product && !productQuery.isLoading) {
    return (
      <Sheet title={priceLabel} onClose={onClose}>
        <QueryFallback query={productQuery} />
      </Sheet>
    );
  }
  return (
    <FormSheet
      title={product ? joinParts(product.name, variant?.color, variant?.size) : t('stock.price')}
      subtitle={priceLabel}
      leading={<Swatch item={variant ?? {}} />}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={savePrice}
      onClose={onClose}
    >
      {product ? (
        <MoneyField
          form={form}
          name="price"
          label={t(`catalogue.price.${product.unit}`)}
          placeholder={formatMoneyInput(product.basePrice)}
          hint={t('catalogue.branchPriceHint', { price: formatShortMoney(product.basePrice) })}
        />
      ) : (
        <Skeleton rowCount={1} />
      )}
    </FormSheet>
  );
}
