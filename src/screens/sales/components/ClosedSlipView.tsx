import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { PAYMENT_ICONS } from '../../../components/paymentIcons';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionTitle } from '../../../components/SectionTitle';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { isReversible } from '../../../domain/reversals';
import { buildSlipReceipt } from '../../../domain/slipReceipt';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { SlipRead } from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { ReceiptActions } from '../../shared/ReceiptActions';
import { ReversalList } from './ReversalList';
import { SlipHeaderCard } from './SlipHeaderCard';
import { SlipSummary } from './SlipSummary';

interface ClosedSlipViewProps {
  slip: SlipRead;
  /** Shown above the slip. */
  children?: ReactNode;
}

/** The screen of a slip that is paid, voided or cancelled. */
export function ClosedSlipView({ slip, children }: ClosedSlipViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { business, ownBranches, hasPermission, getBranch } = useMember();
  const { formatAmount, formatDateTime } = useFormatters();
  const params = { slipId: slip.id };
  const footer = (
    <>
      <ReceiptActions
        isReprint
        receipt={buildSlipReceipt(slip, business, getBranch(slip.branchId))}
        fileName={`slip-${slip.number}`}
      />
      {hasPermission('handle_payments') && isReversible(slip) && (
        <Row gap="sm">
          {ownBranches.some(({ id }) => id === slip.branchId) && (
            <Button
              fills
              variant="danger"
              label={t('returns.voidSlip')}
              onPress={() => navigation.navigate('VoidSlip', params)}
            />
          )}
          <Button
            fills
            icon="arrow-undo-outline"
            label={t('returns.return')}
            onPress={() => navigation.navigate('Return', params)}
          />
        </Row>
      )}
    </>
  );
  return (
    <Screen
      footer={slip.settledAt !== null && footer}
      title={t('sales.slipNumber', { number: slip.number })}
      subtitle={getBranch(slip.branchId).name}
    >
      <ScrollContent isRefreshable>
        {children}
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
        {slip.settledAt !== null && hasPermission('handle_payments') && (
          <ReversalList slipId={slip.id} />
        )}
      </ScrollContent>
    </Screen>
  );
}
