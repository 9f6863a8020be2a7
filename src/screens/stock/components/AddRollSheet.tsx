import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { AppText } from '../../../components/AppText';
import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { Row } from '../../../components/Layout';
import { MoneyField } from '../../../components/MoneyField';
import { Swatch } from '../../../components/Swatch';
import { useShowToast } from '../../../context/ToastContext';
import { getItemName } from '../../../domain/items';
import { useCreateRoll } from '../../../hooks/stock';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import type { ItemSummary } from '../../../services/generated';
import { amountSchema, positiveMetersSchema, shortTextSchema } from '../../../utils/validation';
import { BarcodeField } from '../../shared/BarcodeField';

const rollSchema = object({
  initialMeters: positiveMetersSchema,
  dyeLot: shortTextSchema,
  rollNo: shortTextSchema,
  barcode: shortTextSchema,
  unitCost: amountSchema,
});

interface AddRollSheetProps {
  item: ItemSummary;
  branchId: string;
  onClose: () => void;
}

export function AddRollSheet({ item, branchId, onClose }: AddRollSheetProps): ReactNode {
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
      title={getItemName(item)}
      subtitle={t('stock.add.meter')}
      leading={<Swatch item={item} />}
      form={form}
      submitLabel={t('stock.addToStock')}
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
          next="unitCost"
          kind="code"
          fills
          label={t('stock.rollNumber')}
          placeholder={t('common.automatic')}
        />
        <MoneyField
          form={form}
          name="unitCost"
          next="barcode"
          fills
          label={t('catalogue.cost.meter')}
          placeholder={t('stock.productCost')}
        />
      </Row>
      <BarcodeField form={form} name="barcode" />
      <AppText preset="caption" color="textSecondary">
        {t('stock.addHint')}
      </AppText>
    </FormSheet>
  );
}
