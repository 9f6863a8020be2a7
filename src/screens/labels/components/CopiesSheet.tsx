import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '../../../components/Button';
import { FormField } from '../../../components/FormField';
import { FormSheet } from '../../../components/FormSheet';
import { Swatch } from '../../../components/Swatch';
import { getItemName } from '../../../domain/items';
import { type LabelEntry, MAX_LABEL_COUNT } from '../../../domain/labels';
import { useValidatedForm } from '../../../hooks/useValidatedForm';
import { i18n } from '../../../locales/i18n';
import { positivePiecesSchema } from '../../../utils/validation';

const copiesSchema = object({
  copyCount: positivePiecesSchema.test(
    'max',
    () => i18n.t('labels.tooMany', { max: MAX_LABEL_COUNT }),
    text => !(Number(text) > MAX_LABEL_COUNT),
  ),
});

interface CopiesSheetProps {
  entry: LabelEntry;
  /** Receives 0 when the label is removed. */
  onChange: (copyCount: number) => void;
  onClose: () => void;
}

export function CopiesSheet({ entry, onChange, onClose }: CopiesSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useValidatedForm(copiesSchema, { copyCount: String(entry.copyCount) });

  function removeLabel(): void {
    onChange(0);
    onClose();
  }

  return (
    <FormSheet
      isLocal
      form={form}
      leading={<Swatch item={entry.item} />}
      title={getItemName(entry.item)}
      subtitle={entry.roll ? t('common.roll', { rollNo: entry.roll.rollNo }) : t('labels.priceTag')}
      submitLabel={t('common.apply')}
      onSubmit={({ copyCount }) => onChange(Number(copyCount))}
      onClose={onClose}
    >
      <FormField autoFocus form={form} name="copyCount" kind="integer" label={t('labels.copies')} />
      <Button variant="danger" label={t('common.remove')} onPress={removeLabel} />
    </FormSheet>
  );
}
