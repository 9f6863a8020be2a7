import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { convertSlipToDraft } from '../../../domain/slipDraft';
import type { SlipRead } from '../../../services/generated';
import { useEditSlip } from '../useEditSlip';
import { SlipSummary } from './SlipSummary';

interface StockChangedViewProps {
  slip: SlipRead;
  shortLineIds: string[];
  exchangeCredit?: string | null;
}

/** The screen of a slip whose settlement failed because the stock no longer covers it. */
export function StockChangedView(props: StockChangedViewProps): ReactNode {
  const { slip, shortLineIds, exchangeCredit = null } = props;
  const { t } = useTranslation();
  const editSlip = useEditSlip();
  return (
    <Screen
      title={t('sales.slipNumber', { number: slip.number })}
      subtitle={slip.customerName ?? t('sales.walkIn')}
      footer={
        <Button
          icon="create-outline"
          label={t('sales.editSlip')}
          onPress={() => editSlip({ ...convertSlipToDraft(slip), exchangeCredit })}
        />
      }
    >
      <ScrollContent>
        <Banner
          tone="danger"
          title={t('errors.stock_changed')}
          message={t('sales.stockChangedHint')}
        />
        <SlipSummary slip={slip} shortLineIds={shortLineIds} />
      </ScrollContent>
    </Screen>
  );
}
