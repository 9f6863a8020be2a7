/** The short forms that edit one group of a draft. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { Row } from '../../../components/Layout';
import { MoneyField } from '../../../components/MoneyField';
import { Swatch } from '../../../components/Swatch';
import { getItemName } from '../../../domain/items';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { formatMoneyInput, formatNumberInput } from '../../../utils/numberInput';
import {
  amountSchema,
  makeRequired,
  positiveMetersSchema,
  positivePiecesSchema,
  shortTextSchema,
} from '../../../utils/validation';
import { type DraftGroup, replaceEntry } from '../purchaseDraft';

const costSchema = makeRequired(amountSchema);

const QTY_SCHEMAS = {
  meter: object({ qty: positiveMetersSchema, cost: costSchema }),
  piece: object({ qty: positivePiecesSchema, cost: costSchema }),
};
const rollCostSchema = object({ cost: costSchema, dyeLot: shortTextSchema });
const rollLengthSchema = object({ count: positivePiecesSchema, qty: positiveMetersSchema });

export interface GroupSheetProps {
  group: DraftGroup;
  onChange: (group: DraftGroup) => void;
  onClose: () => void;
}

/** Edits a group that has no rolls. */
export function GroupQtySheet(props: GroupSheetProps & { onRemove: () => void }): ReactNode {
  const { group, onChange, onRemove, onClose } = props;
  const { t } = useTranslation();
  const { item, entries } = group;
  const form = useValidatedForm(QTY_SCHEMAS[item.unit], {
    qty: formatNumberInput(entries[0]?.qty),
    cost: formatMoneyInput(group.cost),
  });
  return (
    <FormSheet
      isLocal
      title={getItemName(item)}
      leading={<Swatch item={item} />}
      form={form}
      submitLabel={t('common.done')}
      onSubmit={({ qty, cost }) => onChange({ ...group, cost, entries: [{ count: 1, qty }] })}
      onClose={onClose}
    >
      <Row align="flex-start">
        <FormField
          form={form}
          name="qty"
          next="cost"
          kind={item.unit === 'meter' ? 'decimal' : 'integer'}
          autoFocus
          fills
          label={t(`purchasing.qty.${item.unit}`)}
        />
        <MoneyField form={form} name="cost" fills label={t(`catalogue.cost.${item.unit}`)} />
      </Row>
      {entries.length > 0 && (
        <Button variant="danger" label={t('common.remove')} onPress={onRemove} />
      )}
    </FormSheet>
  );
}

export function RollCostSheet(
  props: GroupSheetProps & { focusedField: 'cost' | 'dyeLot' },
): ReactNode {
  const { group, focusedField, onChange, onClose } = props;
  const { t } = useTranslation();
  const form = useValidatedForm(rollCostSchema, {
    cost: formatMoneyInput(group.cost),
    dyeLot: group.dyeLot,
  });
  return (
    <FormSheet
      isLocal
      title={t('purchasing.costAndLot')}
      subtitle={t('purchasing.costAndLotHint')}
      form={form}
      submitLabel={t('common.apply')}
      onSubmit={values => onChange({ ...group, ...values })}
      onClose={onClose}
    >
      <Row align="flex-start">
        <MoneyField
          form={form}
          name="cost"
          next="dyeLot"
          autoFocus={focusedField === 'cost'}
          fills
          label={t('catalogue.cost.meter')}
        />
        <FormField
          form={form}
          name="dyeLot"
          kind="code"
          autoFocus={focusedField === 'dyeLot'}
          fills
          label={t('stock.dyeLot')}
          placeholder={t('common.optional')}
        />
      </Row>
    </FormSheet>
  );
}

/** Edits or removes the rolls at `index` of the group's entries. */
export function RollLengthSheet(props: GroupSheetProps & { index: number }): ReactNode {
  const { group, index, onChange, onClose } = props;
  const { t } = useTranslation();
  const entry = group.entries[index];
  const roll = entry?.roll;
  const form = useValidatedForm(rollLengthSchema, {
    count: String(entry?.count ?? 1),
    qty: formatNumberInput(entry?.qty),
  });

  function removeEntry(): void {
    onChange(replaceEntry(group, index, null));
    onClose();
  }

  return (
    <FormSheet
      isLocal
      title={roll ? t('common.roll', { rollNo: roll.rollNo }) : t('purchasing.editRolls')}
      subtitle={getItemName(group.item)}
      form={form}
      submitLabel={t('common.apply')}
      onSubmit={({ count, qty }) =>
        onChange(replaceEntry(group, index, { count: Number(count), qty, roll }))
      }
      onClose={onClose}
    >
      <Row align="flex-start">
        {!roll && (
          <FormField
            form={form}
            name="count"
            next="qty"
            kind="integer"
            fills
            label={t('stock.rolls')}
          />
        )}
        <FormField
          form={form}
          name="qty"
          kind="decimal"
          autoFocus
          fills
          label={t('stock.length')}
          hint={roll && t('purchasing.fullLengthHint')}
          suffix={t('common.meterSymbol')}
        />
      </Row>
      <Button variant="danger" label={t('common.remove')} onPress={removeEntry} />
    </FormSheet>
  );
}
