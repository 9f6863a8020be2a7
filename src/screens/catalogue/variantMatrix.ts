/** Adds and removes a colour or a size across a product's size × colour variants. */
import { BLANK_VARIANT, type VariantValues } from './productForm';

export type Axis = 'color' | 'size';
export type AxisFields = Partial<Pick<VariantValues, 'color' | 'swatchColor' | 'size'>>;

export interface AxisSheetProps {
  values: string[];
  onAdd: (fields: AxisFields) => void;
  onRemove: (value: string) => void;
  onClose: () => void;
}

function hasValue(variant: VariantValues, axis: Axis, value = ''): boolean {
  return variant[axis].toLowerCase() === value.toLowerCase();
}

/** Returns the first variant on sale for each distinct value of `axis`, blank included. */
export function listDistinctVariants(variants: VariantValues[], axis: Axis): VariantValues[] {
  const active = variants.filter(variant => !variant.archived);
  return active.filter(
    variant => active.find(other => hasValue(other, axis, variant[axis])) === variant,
  );
}

export function addAxisValue(
  variants: VariantValues[],
  axis: Axis,
  fields: AxisFields,
): VariantValues[] {
  if (variants.some(variant => hasValue(variant, axis, fields[axis]))) {
    return variants.map(variant =>
      hasValue(variant, axis, fields[axis]) ? { ...variant, archived: false } : variant,
    );
  }
  if (variants.every(variant => variant.archived)) {
    return [...variants, { ...BLANK_VARIANT, ...fields }];
  }
  if (variants.every(variant => variant.archived || variant[axis] === '')) {
    return variants.map(variant => (variant.archived ? variant : { ...variant, ...fields }));
  }
  const added = listDistinctVariants(variants, axis === 'color' ? 'size' : 'color').map(
    ({ color, swatchColor, size }) => ({ ...BLANK_VARIANT, color, swatchColor, size, ...fields }),
  );
  return [...variants, ...added];
}

/** A saved variant has a history, so it is archived and not dropped. */
export function removeAxisValue(
  variants: VariantValues[],
  axis: Axis,
  value: string,
): VariantValues[] {
  const removed = variants.filter(variant => !variant.archived && hasValue(variant, axis, value));
  const remaining = variants
    .filter(variant => variant.variantId !== null || !removed.includes(variant))
    .map(variant => (removed.includes(variant) ? { ...variant, archived: true } : variant));
  if (remaining.some(variant => !variant.archived)) return remaining;

  const withoutAxis = removed.map(({ color, swatchColor, size }) =>
    axis === 'color' ? { ...BLANK_VARIANT, size } : { ...BLANK_VARIANT, color, swatchColor },
  );
  return [...remaining, ...withoutAxis];
}
