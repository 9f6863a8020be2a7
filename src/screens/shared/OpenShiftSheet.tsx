import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormSheet } from '../../components/FormSheet';
import { MoneyField } from '../../components/MoneyField';
import { useFormatters, useMember } from '../../context/MemberContext';
import { useShowToast } from '../../context/ToastContext';
import { useCurrentShift, useOpenShift } from '../../hooks/shifts';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { formatMoneyInput } from '../../utils/numberInput';
import { amountSchema, makeRequired } from '../../utils/validation';

const schema = object({ openingFloat: makeRequired(amountSchema) });

interface OpenShiftSheetProps {
  branchId: string;
  onOpened?: () => void;
  onClose: () => void;
}

export function OpenShiftSheet({ branchId, onOpened, onClose }: OpenShiftSheetProps): ReactNode {
  const { t } = useTranslation();
  const { getBranch } = useMember();
  const { formatShortMoney } = useFormatters();
  const showToast = useShowToast();
  const openShift = useOpenShift();
  const expectedFloat = useCurrentShift(branchId).data?.expectedFloat;
  const openingFloat = formatMoneyInput(expectedFloat);
  const form = useValidatedForm(schema, { openingFloat });

  // The cached figure can be older than a closing on another phone.
  useEffect(() => form.reset({ openingFloat }, { keepDirtyValues: true }), [form, openingFloat]);

  return (
    <FormSheet
      title={t('shifts.openTitle')}
      subtitle={getBranch(branchId).name}
      form={form}
      submitLabel={t('shifts.open')}
      onClose={onClose}
      onSubmit={async values => {
        await openShift.mutateAsync({ ...values, branchId });
        showToast({ message: t('shifts.opened') });
        onOpened?.();
      }}
    >
      <MoneyField
        form={form}
        name="openingFloat"
        autoFocus
        label={t('shifts.openingFloat')}
        hint={
          expectedFloat
            ? t('shifts.expectedFloatHint', { amount: formatShortMoney(expectedFloat) })
            : t('shifts.openingFloatHint')
        }
      />
    </FormSheet>
  );
}
