import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import {
  buildFabricFlags,
  type FabricState,
  FabricStateChips,
} from '../../../components/FabricStateChips';
import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { useSlipDrafts } from '../../../hooks/slipDrafts';
import { useCancelSlip } from '../../../hooks/slips';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { SlipRead } from '../../../services/generated';
import { noteSchema } from '../../../utils/validation';
import { useRemnantToast } from '../../shared/useRemnantToast';

const schema = object({ reason: noteSchema, fabricState: string<FabricState>().defined() });

interface CancelSlipSheetProps {
  slip: SlipRead;
  onClose: () => void;
}

export function CancelSlipSheet({ slip, onClose }: CancelSlipSheetProps): ReactNode {
  const { t } = useTranslation();
  const showRemnantToast = useRemnantToast();
  const drafts = useSlipDrafts();
  const cancelSlip = useCancelSlip(slip.id);
  const form = useValidatedForm(schema, { reason: '', fabricState: 'uncut' });
  const { field } = useController({ control: form.control, name: 'fabricState' });
  return (
    <FormSheet
      isDestructive
      title={t('sales.cancelSlipTitle', { number: slip.number })}
      form={form}
      submitLabel={t('sales.cancelSlip')}
      onClose={onClose}
      onSubmit={async ({ reason, fabricState }) => {
        const { remnantIds } = await cancelSlip.mutateAsync({
          reason,
          ...buildFabricFlags(fabricState),
        });
        drafts.remove(slip.id);
        showRemnantToast(t('sales.slipCancelled'), {
          rollIds: remnantIds,
          branchId: slip.branchId,
        });
      }}
    >
      {slip.lines.some(line => line.unit === 'meter') && (
        <FabricStateChips value={field.value} onChange={field.onChange} />
      )}
      <FormField
        form={form}
        name="reason"
        label={t('common.reason')}
        placeholder={t('common.optional')}
      />
    </FormSheet>
  );
}
