import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type InferType, object, string } from 'yup';

import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { SectionTitle } from '../../components/SectionTitle';
import { SelectField } from '../../components/SelectField';
import { AppThemeProvider } from '../../context/AppThemeContext';
import { useMember } from '../../context/MemberContext';
import { useShowToast } from '../../context/ToastContext';
import { useUpdateBusiness } from '../../hooks/business';
import { useRecordForm } from '../../hooks/useRecordForm';
import { i18n } from '../../locales/i18n';
import type { BrandColor } from '../../services/generated';
import { formatNumberInput } from '../../utils/numberInput';
import { listTimeZoneOptions } from '../../utils/timeZones';
import {
  makeRequired,
  metersSchema,
  nameSchema,
  percentSchema,
  piecesSchema,
} from '../../utils/validation';
import { BrandColorPicker } from './components/BrandColorPicker';

const MAX_PAYMENT_TERMS_DAYS = 3650;

const schema = object({
  name: nameSchema,
  timeZone: nameSchema,
  brandColor: string<BrandColor>().defined(),
  discountCapPercent: percentSchema,
  lowStockThreshold: makeRequired(metersSchema),
  paymentTermsDays: makeRequired(piecesSchema).test(
    'maxDays',
    () => i18n.t('validation.tooLarge', { max: MAX_PAYMENT_TERMS_DAYS }),
    days => Number(days) <= MAX_PAYMENT_TERMS_DAYS,
  ),
});

export function BusinessSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { business } = useMember();
  const showToast = useShowToast();
  const updateBusiness = useUpdateBusiness();
  const form = useRecordForm(schema, {
    name: business.name,
    timeZone: business.timeZone,
    brandColor: business.brandColor,
    discountCapPercent: formatNumberInput(business.discountCapPercent),
    lowStockThreshold: formatNumberInput(business.lowStockThreshold),
    paymentTermsDays: String(business.paymentTermsDays),
  });
  const name = useWatch({ control: form.control, name: 'name' });
  const timeZone = useController({ control: form.control, name: 'timeZone' }).field;
  const brandColor = useController({ control: form.control, name: 'brandColor' }).field;

  async function saveSettings(values: InferType<typeof schema>): Promise<void> {
    await updateBusiness.mutateAsync({
      ...values,
      discountCapPercent: values.discountCapPercent || null,
      paymentTermsDays: Number(values.paymentTermsDays),
    });
    showToast({ message: t('business.saved') });
  }

  return (
    // The whole screen previews the selected colour before it is saved.
    <AppThemeProvider brandColor={brandColor.value}>
      <FormScreen
        title={t('settings.links.BusinessSettings')}
        subtitle={t('business.settingsHint')}
        form={form}
        submitLabel={t('common.save')}
        onSubmit={saveSettings}
      >
        <FormField form={form} name="name" kind="name" label={t('auth.businessName')} />
        <SelectField
          label={t('auth.timeZone')}
          hint={t('business.timeZoneHint')}
          options={listTimeZoneOptions(business.timeZone)}
          value={timeZone.value}
          onChange={timeZone.onChange}
        />
        <SectionTitle title={t('business.brandColor')} />
        <BrandColorPicker
          businessName={name}
          value={brandColor.value}
          onChange={brandColor.onChange}
        />
        <SectionTitle title={t('business.rules')} />
        <FormField
          form={form}
          name="discountCapPercent"
          next="lowStockThreshold"
          kind="decimal"
          suffix="%"
          label={t('business.discountCap')}
          placeholder={t('business.noDiscountCap')}
          hint={t('business.discountCapHint')}
        />
        <FormField
          form={form}
          name="lowStockThreshold"
          next="paymentTermsDays"
          kind="decimal"
          label={t('catalogue.lowStockThreshold')}
          hint={t('business.lowStockHint')}
        />
        <FormField
          form={form}
          name="paymentTermsDays"
          kind="integer"
          label={t('business.paymentTerms')}
          hint={t('business.paymentTermsHint')}
        />
      </FormScreen>
    </AppThemeProvider>
  );
}
