import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { SectionTitle } from '../../components/SectionTitle';
import { SelectField } from '../../components/SelectField';
import { useSignUp } from '../../hooks/auth';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { CURRENCY_CODES, findCurrencyCode } from '../../utils/currencies';
import { getPhoneTimeZone, listTimeZoneOptions } from '../../utils/timeZones';
import { emailSchema, nameSchema, newPasswordSchema } from '../../utils/validation';

const schema = object({
  businessName: nameSchema,
  branchName: nameSchema,
  currency: nameSchema,
  timeZone: nameSchema,
  displayName: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export function CreateBusinessScreen(): ReactNode {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const form = useValidatedForm(schema, {
    businessName: '',
    branchName: '',
    currency: findCurrencyCode(getPhoneTimeZone()) ?? 'PKR',
    timeZone: getPhoneTimeZone(),
    displayName: '',
    email: '',
    password: '',
  });
  const currency = useController({ control: form.control, name: 'currency' }).field;
  const timeZone = useController({ control: form.control, name: 'timeZone' }).field;
  return (
    <FormScreen
      title={t('auth.createBusiness')}
      subtitle={t('auth.createBusinessHint')}
      form={form}
      submitLabel={t('auth.create')}
      onSubmit={signUp.mutateAsync}
    >
      <SectionTitle title={t('auth.yourShop')} />
      <FormField
        form={form}
        name="businessName"
        next="branchName"
        kind="name"
        label={t('auth.businessName')}
      />
      <FormField
        form={form}
        name="branchName"
        next="displayName"
        kind="name"
        label={t('auth.branchName')}
        placeholder={t('auth.branchNameExample')}
      />
      <SelectField
        label={t('auth.currency')}
        options={CURRENCY_CODES.map(code => ({
          value: code,
          label: t(`common.currencies.${code}`),
        }))}
        value={currency.value}
        onChange={currency.onChange}
      />
      <SelectField
        label={t('auth.timeZone')}
        options={listTimeZoneOptions(timeZone.value)}
        value={timeZone.value}
        onChange={timeZone.onChange}
      />
      <SectionTitle title={t('auth.yourAccount')} />
      <FormField
        form={form}
        name="displayName"
        next="email"
        kind="name"
        label={t('auth.yourName')}
      />
      <FormField form={form} name="email" next="password" kind="email" label={t('auth.email')} />
      <FormField
        form={form}
        name="password"
        kind="newPassword"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
      />
    </FormScreen>
  );
}
