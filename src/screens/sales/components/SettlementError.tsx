import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '../../../components/Banner';
import { isOutcomeUnknown } from '../../../services/apiErrors';

export function SettlementError({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  if (isOutcomeUnknown(error)) {
    return <Banner title={t('sales.noAnswer')} message={t('sales.noAnswerHint')} />;
  }
  return <ErrorBanner error={error} />;
}
