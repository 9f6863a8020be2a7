import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { ChipGroup } from '../../../components/Chip';
import { FormField } from '../../../components/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { ReceiptView } from '../../../components/ReceiptView';
import { FieldFrame } from '../../../components/TextField';
import { useMember } from '../../../context/MemberContext';
import { useShowToast } from '../../../context/ToastContext';
import { useUpdateBranch } from '../../../hooks/branches';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { LANGUAGE_OPTIONS } from '../../../locales/languages';
import type { BranchRead, BranchUpdate, Language } from '../../../services/generated';
import { noteSchema, shortTextSchema } from '../../../utils/validation';
import { buildPreviewReceipt } from '../sampleReceipts';
import { LogoField } from './LogoField';

const receiptSchema = object({
  receiptHeader: noteSchema,
  receiptFooter: noteSchema,
  taxNumber: shortTextSchema,
  receiptLanguage: string<Language>().defined(),
});

export function ReceiptForm({ branch }: { branch: BranchRead }): ReactNode {
  const { t } = useTranslation();
  const { business } = useMember();
  const showToast = useShowToast();
  const updateBranch = useUpdateBranch(branch.id);
  const { receiptHeader, receiptFooter, taxNumber, receiptLanguage } = branch;
  const form = useRecordForm(receiptSchema, {
    receiptHeader,
    receiptFooter,
    taxNumber,
    receiptLanguage,
  });
  const editedBranch = { ...branch, ...useWatch({ control: form.control }) };

  async function saveReceipt(changes: BranchUpdate): Promise<void> {
    await updateBranch.mutateAsync(changes);
    showToast({ message: t('printing.receiptSaved') });
  }

  return (
    <FormScreen
      form={form}
      title={t('printing.receiptTitle')}
      subtitle={branch.name}
      submitLabel={t('common.save')}
      onSubmit={saveReceipt}
    >
      <FieldFrame label={t('printing.preview')}>
        <ReceiptView receipt={buildPreviewReceipt(business, editedBranch)} />
      </FieldFrame>
      <LogoField branch={branch} />
      <FormField
        multiline
        form={form}
        name="receiptHeader"
        label={t('printing.header')}
        placeholder={t('printing.headerHint')}
      />
      <FormField
        multiline
        form={form}
        name="receiptFooter"
        label={t('printing.footer')}
        placeholder={t('printing.footerHint')}
      />
      <FormField
        form={form}
        name="taxNumber"
        kind="code"
        label={t('printing.taxNumber')}
        placeholder={t('common.optional')}
      />
      <FieldFrame label={t('printing.language')}>
        <ChipGroup
          options={LANGUAGE_OPTIONS}
          value={editedBranch.receiptLanguage}
          onChange={language => form.setValue('receiptLanguage', language, { shouldDirty: true })}
        />
      </FieldFrame>
    </FormScreen>
  );
}
