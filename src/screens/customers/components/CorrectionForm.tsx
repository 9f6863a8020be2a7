import type { ReactNode } from 'react';
import { FormProvider, useController, useFormContext, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type CorrectionEffect,
  CorrectionEffects,
  RemoveOnlySwitch,
} from '../../../components/Corrections';
import { FormField } from '../../../components/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { useShowToast } from '../../../context/ToastContext';

interface CorrectionValues {
  isRemoval: boolean;
  reason: string;
}

interface CorrectionFormProps<Values extends CorrectionValues> {
  title: string;
  subtitle: string;
  form: UseFormReturn<Values>;
  effects: CorrectionEffect[];
  /** Shown below the effects. */
  notice?: ReactNode;
  onSubmit: (values: Values) => Promise<unknown>;
  /** The replacement's fields, which a removal hides. */
  children: ReactNode;
}

export function CorrectionForm<Values extends CorrectionValues>(
  props: CorrectionFormProps<Values>,
): ReactNode {
  const { effects, notice, onSubmit, children, ...screenProps } = props;
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (
    <FormScreen
      {...screenProps}
      submitLabel={t('corrections.save')}
      onSubmit={async values => {
        await onSubmit(values);
        showToast({ message: t('corrections.saved') });
      }}
    >
      <FormProvider {...props.form}>
        <CorrectionFields>{children}</CorrectionFields>
      </FormProvider>
      <CorrectionEffects effects={effects} />
      {notice}
    </FormScreen>
  );
}

function CorrectionFields({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext<CorrectionValues>();
  const isRemoval = useController({ control: form.control, name: 'isRemoval' }).field;
  return (
    <>
      {!isRemoval.value && children}
      <FormField form={form} name="reason" label={t('corrections.reason')} />
      <RemoveOnlySwitch value={isRemoval.value} onChange={isRemoval.onChange} />
    </>
  );
}
