import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, object } from 'yup';

import { RowGroup } from '../../../components/Card';
import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { useShowToast } from '../../../context/ToastContext';
import { useSaveTaxRate } from '../../../hooks/taxRates';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { TaxRateRead } from '../../../services/generated';
import { formatNumberInput } from '../../../utils/numberInput';
import { makeRequired, nameSchema, percentSchema } from '../../../utils/validation';

const schema = object({
  name: nameSchema,
  percent: makeRequired(percentSchema),
  inclusive: boolean().defined(),
});

interface TaxRateSheetProps {
  taxRate?: TaxRateRead;
  onClose: () => void;
}

export function TaxRateSheet({ taxRate, onClose }: TaxRateSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const saveTaxRate = useSaveTaxRate(taxRate?.id);
  const form = useValidatedForm(schema, {
    name: taxRate?.name ?? '',
    percent: formatNumberInput(taxRate?.percent),
    inclusive: taxRate?.inclusive ?? true,
  });
  const inclusive = useController({ control: form.control, name: 'inclusive' }).field;
  return (
    <FormSheet
      title={t(taxRate ? 'catalogue.editTaxRate' : 'catalogue.addTaxRate')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
      onSubmit={async values => {
        await saveTaxRate.mutateAsync(values);
        showToast({ message: t('catalogue.taxRateSaved') });
      }}
    >
      <FormField
        form={form}
        name="name"
        next="percent"
        label={t('common.name')}
        placeholder={t('catalogue.taxNameExample')}
      />
      <FormField
        form={form}
        name="percent"
        kind="decimal"
        label={t('catalogue.taxPercent')}
        suffix="%"
      />
      <RowGroup>
        <SwitchRow
          title={t('catalogue.taxInclusive')}
          subtitle={t('catalogue.taxInclusiveHint')}
          value={inclusive.value}
          onChange={inclusive.onChange}
        />
      </RowGroup>
    </FormSheet>
  );
}
