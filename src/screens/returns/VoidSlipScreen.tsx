import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import {
  buildFabricFlags,
  type FabricState,
  FabricStateChips,
} from '../../components/FabricStateChips';
import { FormField } from '../../components/FormField';
import { ListRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryScreen';
import { SectionTitle } from '../../components/SectionTitle';
import { Swatch } from '../../components/Swatch';
import { useFormatters } from '../../context/MemberContext';
import { getItemName } from '../../domain/items';
import { computeReturnableQty } from '../../domain/reversals';
import { useVoidPreview, useVoidSlip } from '../../hooks/reversals';
import { useSlip } from '../../hooks/slips';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { SlipRead } from '../../services/generated';
import { makeRequired, noteSchema } from '../../utils/validation';
import { RefundBreakdown } from './components/RefundBreakdown';
import { ReversalForm } from './components/ReversalForm';

const schema = object({
  reason: makeRequired(noteSchema),
  fabricState: string<FabricState>().defined(),
});

export function VoidSlipScreen({ route }: StaticScreenProps<{ slipId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('returns.voidSlip')} query={useSlip(route.params.slipId)}>
      {slip => <VoidView slip={slip} />}
    </QueryScreen>
  );
}

function VoidView({ slip }: { slip: SlipRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatQty } = useFormatters();
  const preview = useVoidPreview(slip.id);
  const form = useValidatedForm(schema, { reason: '', fabricState: 'uncut' });
  const { field } = useController({ control: form.control, name: 'fabricState' });
  const lines = slip.lines.filter(line => computeReturnableQty(line).gt(0));
  return (
    <ReversalForm
      kind="void"
      slip={slip}
      branchId={slip.branchId}
      preview={preview}
      form={form}
      buildBody={({ reason, fabricState }) => ({
        reason,
        ...buildFabricFlags(fabricState),
      })}
      mutation={useVoidSlip(slip.id)}
      submitLabel={t('returns.voidSlip')}
      onSaved={({ id }) => navigation.replace('Reversal', { reversalId: id, isNew: true })}
    >
      <Banner title={t('returns.voidWarning')} message={t('returns.voidWarningHint')} />
      <FormField form={form} name="reason" label={t('common.reason')} />
      {lines.some(line => line.unit === 'meter') && (
        <FabricStateChips value={field.value} onChange={field.onChange} />
      )}
      <SectionTitle title={t('returns.refund')} />
      <RefundBreakdown preview={preview} />
      {lines.length > 0 && (
        <>
          <SectionTitle title={t('returns.items')} />
          <RowGroup>
            {lines.map(line => (
              <ListRow
                key={line.id}
                leading={<Swatch item={line} />}
                title={getItemName(line)}
                subtitle={line.rollNo ? t('common.roll', { rollNo: line.rollNo }) : undefined}
                value={formatQty(computeReturnableQty(line), line.unit)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </ReversalForm>
  );
}
