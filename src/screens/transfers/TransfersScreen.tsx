import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { ChipGroup } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useFormatters, useMember } from '../../context/MemberContext';
import { isPagedListEmpty } from '../../hooks/paging';
import { useTransfers } from '../../hooks/transfers';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { TransferStatus, TransferSummary } from '../../services/generated';
import { joinParts } from '../../utils/formatters';
import { useStatusBadge } from './useStatusBadge';

const STATUS_FILTERS = [undefined, 'sent', 'draft', 'received'] as const;

export function TransfersScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch, hasSeveralBranches } = useMember();
  const [status, setStatus] = useState<TransferStatus>();
  const transfers = useTransfers(branch.id, status);
  const hasNoTransfers = !status && isPagedListEmpty(transfers);
  const newTransferButton: ButtonProps = {
    icon: 'add',
    label: t('transfers.new'),
    onPress: () => navigation.navigate('NewTransfer', { fromBranch: branch.id }),
  };
  const statusOptions = STATUS_FILTERS.map(value => ({
    value,
    label: t(value ? `transfers.statuses.${value}` : 'common.all'),
  }));
  return (
    <Screen
      title={t('transfers.title')}
      subtitle={branch.name}
      toolbar={
        !hasNoTransfers && <ChipGroup options={statusOptions} value={status} onChange={setStatus} />
      }
      footer={!hasNoTransfers && hasSeveralBranches && <Button {...newTransferButton} />}
    >
      <PagedList
        query={transfers}
        isFiltered={status !== undefined}
        renderItem={transfer => <TransferRow transfer={transfer} />}
        empty={{
          icon: 'swap-horizontal-outline',
          title: t('transfers.emptyTitle'),
          message: t(hasSeveralBranches ? 'transfers.emptyMessage' : 'transfers.needsBranch'),
          actions: [hasSeveralBranches && newTransferButton],
        }}
      />
    </Screen>
  );
}

function TransferRow({ transfer }: { transfer: TransferSummary }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch, getBranch } = useMember();
  const { formatDateTime } = useFormatters();
  const badge = useStatusBadge(transfer);
  const isIncoming = transfer.toBranch === branch.id;
  return (
    <ListRow
      icon={isIncoming ? 'arrow-down-outline' : 'arrow-up-outline'}
      tone={badge.tone}
      title={t(`transfers.otherBranch.${isIncoming ? 'incoming' : 'outgoing'}`, {
        branch: getBranch(isIncoming ? transfer.fromBranch : transfer.toBranch).name,
      })}
      subtitle={joinParts(
        t('transfers.number', { number: transfer.number }),
        formatDateTime(transfer.closedAt ?? transfer.sentAt ?? transfer.createdAt),
      )}
      value={t('common.itemCount', { count: transfer.lineCount })}
      badge={badge}
      onPress={() => navigation.navigate('TransferDetail', { transferId: transfer.id })}
    />
  );
}
