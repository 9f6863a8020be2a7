import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { PAYMENT_ICONS } from '../../../components/paymentIcons';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionTitle } from '../../../components/SectionTitle';
import { useFormatters, useMember } from '../../../context/MemberContext';
import type { SlipRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { SlipHeaderCard } from './SlipHeaderCard';
import { SlipSummary } from './SlipSummary';

/** The screen of a slip that is paid, voided or cancelled. */
export function ClosedSlipView({ slip }: { slip: SlipRead }): ReactNode {
  const { t } = useTranslation();
  const { getBranch } = useMember();
  const { formatAmount, formatDateTime } = useFormatters();
  return (
    <Screen
      title={t('sales.slipNumber', { number: slip.number })}
      subtitle={getBranch(slip.branchId).name}
    >
      <ScrollContent isRefreshable>
        <SlipHeaderCard slip={slip} />
        <SlipSummary slip={slip} />
        {slip.payments.length > 0 && (
          <>
            <SectionTitle title={t('sales.payments')} />
            <RowGroup>
              {slip.payments.map(payment => (
                <ListRow
                  key={payment.id}
                  icon={PAYMENT_ICONS[payment.method]}
                  tone="success"
                  title={joinParts(t(`common.methods.${payment.method}`), payment.cardRef)}
                  subtitle={joinParts(formatDateTime(payment.at), slip.settledByName)}
                  value={formatAmount(payment.amount)}
                />
              ))}
            </RowGroup>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
