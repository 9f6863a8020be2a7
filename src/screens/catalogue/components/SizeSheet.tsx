import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import type { AxisSheetProps } from '../variantMatrix';

const COMMON_SIZES = ['XS', 'S', 'M', 'L', 'XL', 'XXL'];

export function SizeSheet({ values, onAdd, onRemove, onClose }: AxisSheetProps): ReactNode {
  const { t } = useTranslation();
  const [customSize, setCustomSize] = useState('');

  function addCustomSize(): void {
    if (customSize.trim()) onAdd({ size: customSize.trim() });
    setCustomSize('');
  }

  function finishSelection(): void {
    addCustomSize();
    onClose();
  }

  return (
    <Sheet
      title={t('catalogue.add.size')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={finishSelection} />}
    >
      <Row gap="sm" wraps>
        {[...new Set([...COMMON_SIZES, ...values])].map(size => (
          <Chip
            key={size}
            fills
            isCheckbox
            label={size}
            isSelected={values.includes(size)}
            onPress={() => (values.includes(size) ? onRemove(size) : onAdd({ size }))}
          />
        ))}
      </Row>
      <TextField
        label={t('catalogue.ownSize')}
        placeholder={t('catalogue.ownSizeExample')}
        maxLength={200}
        submitBehavior="submit"
        value={customSize}
        onChangeText={setCustomSize}
        onSubmitEditing={addCustomSize}
      />
    </Sheet>
  );
}
