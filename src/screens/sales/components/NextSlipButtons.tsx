import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

/** Leads on from a sent or paid slip. With `isFromQueue`, the next slip is picked from the queue. */
export function NextSlipButtons({ isFromQueue = false }: { isFromQueue?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row gap="sm">
      <Button
        fills
        variant="secondary"
        label={t('common.done')}
        onPress={() => navigation.popToTop()}
      />
      <Button
        fills
        icon="add"
        label={t('sales.nextSlip')}
        onPress={() => (isFromQueue ? navigation.goBack() : navigation.replace('SlipBuilder'))}
      />
    </Row>
  );
}
