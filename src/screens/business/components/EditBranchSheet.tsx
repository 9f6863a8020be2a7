import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, object, string } from 'yup';

import { RowGroup } from '../../../components/Card';
import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { FieldFrame } from '../../../components/TextField';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { useUpdateBranch } from '../../../hooks/branches';
import { useRecordForm } from '../../../hooks/useRecordForm';
import type { BranchRead, TaxRateRead } from '../../../services/generated';
import { nameSchema } from '../../../utils/validation';
import { ActivationButton } from '../../shared/ActivationButton';

const schema = object({ name: nameSchema, taxRateIds: array(string().defined()).defined() });

interface EditBranchSheetProps {
  branch: BranchRead;
  taxRates: TaxRateRead[];
  onClose: () => void;
}

export function EditBranchSheet({ branch, taxRates, onClose }: EditBranchSheetProps): ReactNode {
  const { t } = useTranslation();
  const { hasSeveralBranches } = useMember();
  const { formatPercent } = useFormatters();
  const showToast = useShowToast();
  const updateBranch = useUpdateBranch(branch.id);
  const form = useRecordForm(schema, { name: branch.name, taxRateIds: branch.taxRateIds });
  const taxRateIds = useController({ control: form.control, name: 'taxRateIds' }).field;
  const { isDirty } = form.formState;
  const isLastActiveBranch = branch.active && !hasSeveralBranches;

  function toggleTaxRate(taxRateId: string, isCharged: boolean): void {
    const otherIds = taxRateIds.value.filter(id => id !== taxRateId);
    taxRateIds.onChange(isCharged ? [...otherIds, taxRateId] : otherIds);
  }

  return (
    <FormSheet
      title={t('business.editBranch')}
      subtitle={branch.active ? undefined : t('staff.deactivated')}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
      onSubmit={async values => {
        await updateBranch.mutateAsync(values);
        showToast({ message: t('business.branchSaved') });
      }}
      footer={
        !isLastActiveBranch && (
          <ActivationButton
            name={branch.name}
            isActive={branch.active}
            message={t(branch.active ? 'business.deactivateHint' : 'business.reactivateHint')}
            onChange={async active => {
              await updateBranch.mutateAsync({ active });
              if (!isDirty) onClose();
            }}
          />
        )
      }
    >
      <FormField form={form} name="name" kind="name" label={t('business.branchName')} />
      {taxRates.length > 0 && (
        <FieldFrame label={t('business.taxesCharged')} hint={t('business.taxesChargedHint')}>
          <RowGroup>
            {taxRates.map(({ id, name, percent, inclusive }) => (
              <SwitchRow
                key={id}
                title={`${name} ${formatPercent(percent)}`}
                subtitle={t(inclusive ? 'catalogue.taxInclusive' : 'catalogue.taxExclusive')}
                value={taxRateIds.value.includes(id)}
                onChange={isCharged => toggleTaxRate(id, isCharged)}
              />
            ))}
          </RowGroup>
        </FieldFrame>
      )}
    </FormSheet>
  );
}
