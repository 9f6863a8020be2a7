import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '../../../components/FormField';
import { TextLink } from '../../../components/TextLink';
import type { VariantFormProps } from '../productForm';

/** A new variant's roll lengths, or its count of pieces. */
export function OpeningStockFields({ form, index }: VariantFormProps): ReactNode {
  const { t } = useTranslation();
  const name = `variants.${index}.openingStock` as const;
  const isFabric = useWatch({ control: form.control, name: 'unit' }) === 'meter';
  const { fields, append } = useFieldArray({ control: form.control, name });
  return (
    <>
      {fields.map((field, rollIndex) => (
        <FormField
          key={field.id}
          form={form}
          name={`${name}.${rollIndex}.qty`}
          kind={isFabric ? 'decimal' : 'integer'}
          label={
            isFabric
              ? t('catalogue.rollLength', { number: rollIndex + 1 })
              : t('catalogue.piecesInStock')
          }
          placeholder={t('common.optional')}
          suffix={isFabric ? t('common.meterSymbol') : undefined}
        />
      ))}
      {isFabric && (
        <TextLink label={t('catalogue.addAnotherRoll')} onPress={() => append({ qty: '' })} />
      )}
    </>
  );
}
