import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '../../../components/Banner';
import { hasErrorCode, isOutcomeUnknown } from '../../../services/apiErrors';

export function SettlementError({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  if (hasErrorCode(error, 'stock_changed')) {
    return (
      <Banner
        tone="danger"
        title={t('errors.stock_changed')}
        message={t('sales.stockChangedHint')}
      />
    );
  }
  if (isOutcomeUnknown(error)) {
    return <Banner title={t('sales.noAnswer')} message={t('sales.noAnswerHint')} />;
  }
  return <ErrorBanner error={error} />;
}
