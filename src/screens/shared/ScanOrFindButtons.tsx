import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';

interface ScanOrFindButtonsProps {
  /** Makes Scan the screen's primary button. */
  isPrimary?: boolean;
  onScan: () => void;
  onFind: () => void;
}

export function ScanOrFindButtons({
  isPrimary = false,
  onScan,
  onFind,
}: ScanOrFindButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Button
        fills
        variant={isPrimary ? 'primary' : 'secondary'}
        icon="barcode-outline"
        label={t('common.scan')}
        onPress={onScan}
      />
      <Button
        fills
        variant="secondary"
        icon="search-outline"
        label={t('stock.findItem')}
        onPress={onFind}
      />
    </Row>
  );
}
