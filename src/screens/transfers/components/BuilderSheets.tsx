import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { SelectSheet } from '../../../components/SelectField';
import { useFormatters } from '../../../context/MemberContext';
import { listBranchOptions } from '../../../domain/branches';
import type { Catalogue } from '../../../domain/catalogue';
import { getAvailableQty, type StockTarget } from '../../../domain/stockTargets';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { noteSchema } from '../../../utils/validation';
import { QtySheet } from '../../shared/QtySheet';
import type { TransferDraftState } from '../useTransferDraft';

const noteFormSchema = object({ note: noteSchema });

interface BuilderSheetProps {
  draft: TransferDraftState;
  onClose: () => void;
}

export function DestinationSheet({ draft, onClose }: BuilderSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SelectSheet
      title={t('transfers.sendTo')}
      options={listBranchOptions(draft.destinations).map(option => ({
        ...option,
        icon: 'storefront-outline',
      }))}
      value={draft.toBranch}
      onChange={toBranch => draft.update({ toBranch })}
      onClose={onClose}
    />
  );
}

export function NoteSheet({ draft, onClose }: BuilderSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useValidatedForm(noteFormSchema, { note: draft.note });
  return (
    <FormSheet
      isLocal
      title={t(draft.note ? 'common.note' : 'transfers.addNote')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={draft.update}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="note"
        autoFocus
        multiline
        hidesLabel
        label={t('common.note')}
        placeholder={t('transfers.noteHint')}
      />
    </FormSheet>
  );
}

interface DraftQtySheetProps extends BuilderSheetProps {
  catalogue: Catalogue;
  target: StockTarget;
}

export function DraftQtySheet({
  catalogue,
  draft,
  target,
  onClose,
}: DraftQtySheetProps): ReactNode {
  const { unit } = target.item;
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const line = draft.findLine(target);
  const availableQty = getAvailableQty(catalogue, target);
  return (
    <QtySheet
      target={target}
      subtitle={t('sales.qtyLeft', { qty: formatQty(availableQty, unit) })}
      initialQty={line?.qty}
      maxQty={availableQty}
      describeQty={qty =>
        t('sales.leaves', { qty: formatQty(new Big(availableQty).minus(qty), unit) })
      }
      submitLabel={t(line ? 'common.save' : 'transfers.addLine')}
      onSubmit={qty => draft.saveLine(target, qty.toFixed())}
      onRemove={line && (() => draft.removeLine(line))}
      onClose={onClose}
    />
  );
}
