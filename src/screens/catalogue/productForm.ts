/** The product form's values, and their conversion from and to the API's. */
import Big from 'big.js';
import type { UseFormReturn } from 'react-hook-form';
import { array, boolean, type InferType, object, string } from 'yup';

import { i18n } from '../../locales/i18n';
import type { ProductCreate, ProductRead, Unit, VariantUpdate } from '../../services/generated';
import { formatMoneyInput, formatNumberInput } from '../../utils/numberInput';
import {
  amountSchema,
  makeRequired,
  metersSchema,
  nameSchema,
  shortTextSchema,
} from '../../utils/validation';

const openingQtySchema = metersSchema.test(
  'wholePieces',
  () => i18n.t('validation.wholeNumber'),
  (qty, context) =>
    (context.from?.at(-1)?.value as { unit: Unit }).unit === 'meter' || !qty.includes('.'),
);

const variantSchema = object({
  /** Null until the variant is saved. */
  variantId: string().nullable().defined(),
  color: shortTextSchema,
  swatchColor: string().nullable().defined(),
  size: shortTextSchema,
  barcode: shortTextSchema,
  lowStockThreshold: metersSchema,
  archived: boolean().defined(),
  openingStock: array(object({ qty: openingQtySchema })).defined(),
});

export const productSchema = object({
  name: nameSchema,
  unit: string<Unit>().defined(),
  basePrice: makeRequired(amountSchema),
  costPrice: makeRequired(amountSchema),
  taxRateId: string().nullable().defined(),
  fabricType: shortTextSchema,
  brand: shortTextSchema,
  variants: array(variantSchema).defined(),
});

export type ProductValues = InferType<typeof productSchema>;
export type VariantValues = InferType<typeof variantSchema>;

export interface ProductFormProps {
  form: UseFormReturn<ProductValues>;
  /** The saved product, unless it is new. */
  product?: ProductRead;
}

export interface VariantFormProps extends ProductFormProps {
  /** The variant's index in the form's `variants`. */
  index: number;
}

export const BLANK_VARIANT: VariantValues = {
  variantId: null,
  color: '',
  swatchColor: null,
  size: '',
  barcode: '',
  lowStockThreshold: '',
  archived: false,
  openingStock: [{ qty: '' }],
};

export const BLANK_PRODUCT: ProductValues = {
  name: '',
  unit: 'meter',
  basePrice: '',
  costPrice: '',
  taxRateId: null,
  fabricType: '',
  brand: '',
  variants: [BLANK_VARIANT],
};

export function buildProductValues(product: ProductRead): ProductValues {
  const { name, unit, taxRateId, fabricType, brand } = product;
  return {
    name,
    unit,
    taxRateId,
    fabricType,
    brand,
    basePrice: formatMoneyInput(product.basePrice),
    costPrice: formatMoneyInput(product.costPrice),
    variants: product.variants.map(variant => ({
      variantId: variant.id,
      color: variant.color ?? '',
      swatchColor: variant.swatchColor,
      size: variant.size ?? '',
      barcode: variant.barcode,
      lowStockThreshold: formatNumberInput(variant.lowStockThreshold),
      archived: variant.archived,
      openingStock: [],
    })),
  };
}

/** Opening stock goes to `branchId`. */
export function buildProductBody(values: ProductValues, branchId: string): ProductCreate {
  return {
    ...values,
    variants: values.variants.map(variant => buildVariantBody(variant, branchId)),
  };
}

function buildVariantBody(variant: VariantValues, branchId: string): VariantUpdate {
  const quantities = variant.openingStock
    .map(({ qty }) => qty)
    .filter(qty => new Big(qty || 0).gt(0));
  return {
    id: variant.variantId,
    color: variant.color || null,
    swatchColor: variant.swatchColor,
    size: variant.size || null,
    barcode: variant.barcode,
    lowStockThreshold: variant.lowStockThreshold || null,
    archived: variant.archived,
    openingStock: quantities.length > 0 ? { branchId, quantities } : null,
  };
}
