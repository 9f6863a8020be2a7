import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { Row } from '../../../components/Layout';
import { useShowToast } from '../../../context/ToastContext';
import { getItemName } from '../../../domain/items';
import { useAdjustStock, useCreateRoll } from '../../../hooks/stock';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { ItemSummary } from '../../../services/generated';
import {
  amountSchema,
  positiveMetersSchema,
  positivePiecesSchema,
  shortTextSchema,
} from '../../../utils/validation';
import { MoneyField } from '../../../components/MoneyField';

const rollSchema = object({
  initialMeters: positiveMetersSchema,
  dyeLot: shortTextSchema,
  rollNo: shortTextSchema,
  barcode: shortTextSchema,
  unitCost: amountSchema,
});
const piecesFormSchema = object({ qtyChange: positivePiecesSchema });

interface AddStockSheetProps {
  item: ItemSummary;
  branchId: string;
  onClose: () => void;
}

/** Adds stock that the shop already owns. Bought stock comes in through a goods receipt. */
export function AddStockSheet(props: AddStockSheetProps): ReactNode {
  return props.item.unit === 'meter' ? <AddRollSheet {...props} /> : <AddPiecesSheet {...props} />;
}

function AddRollSheet({ item, branchId, onClose }: AddStockSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const createRoll = useCreateRoll();
  const form = useValidatedForm(rollSchema, {
    initialMeters: '',
    dyeLot: '',
    rollNo: '',
    barcode: '',
    unitCost: '',
  });
  return (
    <FormSheet
      title={t('stock.add.meter')}
      subtitle={getItemName(item)}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
      onSubmit={async values => {
        const unitCost = values.unitCost || null;
        const { rollNo } = await createRoll.mutateAsync({
          ...values,
          unitCost,
          branchId,
          variantId: item.variantId,
        });
        showToast({ message: t('stock.rollAdded', { rollNo }) });
      }}
    >
      <Row align="flex-start">
        <FormField
          form={form}
          name="initialMeters"
          next="dyeLot"
          kind="decimal"
          autoFocus
          fills
          label={t('stock.length')}
          suffix={t('common.meterSymbol')}
        />
        <FormField
          form={form}
          name="dyeLot"
          next="rollNo"
          kind="code"
          fills
          label={t('stock.dyeLot')}
          placeholder={t('common.optional')}
        />
      </Row>
      <Row align="flex-start">
        <FormField
          form={form}
          name="rollNo"
          next="barcode"
          kind="code"
          fills
          label={t('stock.rollNumber')}
          placeholder={t('common.automatic')}
        />
        <FormField
          form={form}
          name="barcode"
          next="unitCost"
          kind="code"
          fills
          label={t('common.barcode')}
          placeholder={t('common.automatic')}
        />
      </Row>
      <MoneyField
        form={form}
        name="unitCost"
        label={t('catalogue.cost.meter')}
        placeholder={t('stock.productCost')}
      />
    </FormSheet>
  );
}

function AddPiecesSheet({ item, branchId, onClose }: AddStockSheetProps): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const adjustStock = useAdjustStock();
  const form = useValidatedForm(piecesFormSchema, { qtyChange: '' });
  return (
    <FormSheet
      title={t('stock.add.piece')}
      subtitle={getItemName(item)}
      form={form}
      submitLabel={t('common.save')}
      onClose={onClose}
      onSubmit={async values => {
        await adjustStock.mutateAsync({
          ...values,
          branchId,
          variantId: item.variantId,
          reason: 'opening',
        });
        showToast({ message: t('stock.piecesAdded') });
      }}
    >
      <FormField
        form={form}
        name="qtyChange"
        kind="integer"
        autoFocus
        label={t('stock.pieceCount')}
      />
    </FormSheet>
  );
}
