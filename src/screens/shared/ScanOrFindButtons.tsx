import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';

interface ScanOrFindButtonsProps {
  onScan: () => void;
  onFind: () => void;
}

export function ScanOrFindButtons({ onScan, onFind }: ScanOrFindButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Button
        fills
        variant="secondary"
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
