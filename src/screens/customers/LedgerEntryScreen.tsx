import type { StaticScreenProps } from '@react-navigation/native';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { CorrectionBanner } from '../../components/Corrections';
import { ValueRow } from '../../components/ListRow';
import { QueryScreen } from '../../components/QueryScreen';
import { ReceiptView } from '../../components/ReceiptView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useFormatters, useMember } from '../../context/MemberContext';
import { useLedgerEntry } from '../../hooks/ledger';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LedgerEntryDetailRead } from '../../services/generated';
import { AmountCard } from '../shared/AmountCard';
import { ReceiptActions } from '../shared/ReceiptActions';
import { getEntryTitle } from './ledgerText';
import { useRepaymentReceipt } from './useRepaymentReceipt';

interface EntryProps {
  entry: LedgerEntryDetailRead;
}

export function LedgerEntryScreen({ route }: StaticScreenProps<{ entryId: string }>): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('customers.ledger')} query={useLedgerEntry(route.params.entryId)}>
      {entry =>
        entry.type === 'repayment' ? (
          <RepaymentDetail entry={entry} />
        ) : (
          <EntryDetail entry={entry} />
        )
      }
    </QueryScreen>
  );
}

function RepaymentDetail({ entry }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const { member, hasPermission } = useMember();
  const { formatShortMoney } = useFormatters();
  const { receipt, fileName } = useRepaymentReceipt(entry);
  const isOwnBranch = member.branchIds.some(branchId => branchId === entry.branchId);
  const canCorrect = hasPermission('correct_entries') && isOwnBranch && !entry.correction;
  return (
    <Screen
      title={getEntryTitle(entry, t)}
      subtitle={entry.customerName}
      footer={
        <>
          <ReceiptActions isReprint receipt={receipt} fileName={fileName} />
          {canCorrect && <CorrectButton routeName="CorrectRepayment" entry={entry} />}
        </>
      }
    >
      <ScrollContent isRefreshable>
        <CorrectionBanners entry={entry} />
        <AmountCard label={t('customers.amountReceived')} amount={formatShortMoney(entry.amount)} />
        <ReceiptView receipt={receipt} />
      </ScrollContent>
    </Screen>
  );
}

function EntryDetail({ entry }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const { hasPermission } = useMember();
  const { formatFullDate, formatDateTime, formatShortMoney } = useFormatters();
  const amount = new Big(entry.amount);
  const isOpeningBalance = entry.type === 'charge' && !entry.slipId;
  const canCorrect = isOpeningBalance && hasPermission('manage_credit') && !entry.correction;
  return (
    <Screen
      title={getEntryTitle(entry, t)}
      subtitle={entry.customerName}
      footer={canCorrect && <CorrectButton routeName="CorrectOpeningBalance" entry={entry} />}
    >
      <ScrollContent isRefreshable>
        <CorrectionBanners entry={entry} />
        <AmountCard
          label={t(amount.lt(0) ? 'customers.paidInAdvance' : 'common.amount')}
          amount={formatShortMoney(amount.abs())}
        />
        <RowGroup>
          <ValueRow label={t('common.date')} value={formatFullDate(entry.businessDate)} />
          {entry.dueDate && amount.gt(0) && (
            <ValueRow label={t('customers.dueDate')} value={formatFullDate(entry.dueDate)} />
          )}
          <ValueRow label={t('customers.enteredBy')} value={entry.createdByName} />
          <ValueRow label={t('customers.enteredOn')} value={formatDateTime(entry.at)} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

function CorrectButton({
  routeName,
  entry,
}: EntryProps & { routeName: 'CorrectRepayment' | 'CorrectOpeningBalance' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      variant="neutral"
      icon="create-outline"
      label={t('corrections.correct')}
      onPress={() => navigation.navigate(routeName, { entryId: entry.id })}
    />
  );
}

function CorrectionBanners({ entry }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { correction, originalId } = entry;
  const openEntry = (entryId: string): void => navigation.replace('LedgerEntry', { entryId });
  return (
    <>
      {correction && <CorrectionBanner correction={correction} onOpenReplacement={openEntry} />}
      {originalId && entry.type !== 'reversal' && (
        <Banner
          tone="brand"
          icon="create-outline"
          title={t('customers.replacesEntry')}
          action={{ label: t('customers.viewOriginal'), onPress: () => openEntry(originalId) }}
        />
      )}
    </>
  );
}
