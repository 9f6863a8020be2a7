import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';

interface AxisValueChipProps {
  /** One of the product's colours or sizes. */
  value: string;
  onRemove: () => void;
}

export function AxisValueChip({ value, onRemove }: AxisValueChipProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Chip
      label={value}
      accessibilityLabel={t('catalogue.removeValue', { value })}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}
