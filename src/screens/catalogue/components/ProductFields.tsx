import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/Chip';
import { FormField } from '../../../components/FormField';
import { Row } from '../../../components/Layout';
import { MoneyField } from '../../../components/MoneyField';
import { SelectField } from '../../../components/SelectField';
import { useFormatters } from '../../../context/MemberContext';
import { useTaxRates } from '../../../hooks/taxRates';
import type { Unit } from '../../../services/generated';
import type { ProductFormProps } from '../productForm';
import { MarginBadge } from './MarginBadge';
import { VariantEditor } from './VariantEditor';

export function ProductFields({ form, product }: ProductFormProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const unit = useController({ control: form.control, name: 'unit' }).field;
  const taxRateId = useController({ control: form.control, name: 'taxRateId' }).field;
  const taxOptions = (useTaxRates().data ?? []).map(rate => ({
    value: rate.id,
    label: `${rate.name} ${formatPercent(rate.percent)}`,
    subtitle: t(rate.inclusive ? 'catalogue.taxInclusive' : 'catalogue.taxExclusive'),
  }));

  function changeUnit(selectedUnit: Unit): void {
    unit.onChange(selectedUnit);
    if (selectedUnit === 'meter') return;
    // Pieces have one count where fabric has a length for each roll.
    form.getValues('variants').forEach(({ openingStock }, index) => {
      form.setValue(`variants.${index}.openingStock`, openingStock.slice(0, 1));
    });
  }

  return (
    <>
      {!product && (
        <ChipGroup
          options={[
            { value: 'meter', label: t('catalogue.soldBy.meter') },
            { value: 'piece', label: t('catalogue.soldBy.piece') },
          ]}
          value={unit.value}
          onChange={changeUnit}
        />
      )}
      <FormField
        form={form}
        name="name"
        next="basePrice"
        label={t('common.name')}
        placeholder={t(`catalogue.nameExample.${unit.value}`)}
      />
      <Row align="flex-start">
        <MoneyField
          form={form}
          name="basePrice"
          next="costPrice"
          fills
          label={t(`catalogue.price.${unit.value}`)}
        />
        <MoneyField
          form={form}
          name="costPrice"
          next="fabricType"
          fills
          label={t(`catalogue.cost.${unit.value}`)}
        />
      </Row>
      <MarginBadge form={form} />
      {taxOptions.length > 0 && (
        <SelectField
          label={t('catalogue.tax')}
          options={[{ value: null, label: t('catalogue.noTax') }, ...taxOptions]}
          value={taxRateId.value}
          onChange={taxRateId.onChange}
        />
      )}
      <Row align="flex-start">
        <FormField
          form={form}
          name="fabricType"
          next="brand"
          fills
          label={t('catalogue.fabricType')}
          placeholder={t('common.optional')}
        />
        <FormField
          form={form}
          name="brand"
          kind="name"
          fills
          label={t('catalogue.brand')}
          placeholder={t('common.optional')}
        />
      </Row>
      <VariantEditor form={form} product={product} />
    </>
  );
}
