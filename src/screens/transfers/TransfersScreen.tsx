import type { StaticScreenProps } from '@react-navigation/native';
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
import { useBranchFilter } from '../shared/useBranchFilter';
import { useBranchNames } from './useBranchNames';
import { useStatusBadge } from './useStatusBadge';

const STATUS_FILTERS = [undefined, 'sent', 'draft', 'received'] as const;

/** With any `params`, it starts on all of the member's branches, as Home counts them. */
export function TransfersScreen({
  route,
}: StaticScreenProps<{ status?: TransferStatus } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch, hasSeveralBranches, hasPermission } = useMember();
  const [status, setStatus] = useState(route.params?.status);
  const { branchId, headerProps, picker } = useBranchFilter(route.params ? undefined : branch.id);
  const transfers = useTransfers(branchId, status);
  const hasNoTransfers = !status && isPagedListEmpty(transfers);
  const newTransferButton: ButtonProps = {
    icon: 'add',
    label: t('transfers.new'),
    onPress: () => navigation.navigate('NewTransfer', { fromBranch: branchId ?? branch.id }),
  };
  const addBranchButton: ButtonProps | false = hasPermission('manage_business') && {
    icon: 'add',
    label: t('business.addBranch'),
    onPress: () => navigation.navigate('Branches'),
  };
  const statusOptions = STATUS_FILTERS.map(value => ({
    value,
    label: t(value ? `transfers.statuses.${value}` : 'common.all'),
  }));
  return (
    <Screen
      title={t('transfers.title')}
      {...headerProps}
      query={transfers}
      toolbar={
        !hasNoTransfers && <ChipGroup options={statusOptions} value={status} onChange={setStatus} />
      }
      footer={!hasNoTransfers && hasSeveralBranches && <Button {...newTransferButton} />}
    >
      <PagedList
        query={transfers}
        isFiltered={status !== undefined}
        renderItem={transfer => <TransferRow transfer={transfer} branchId={branchId} />}
        empty={{
          icon: 'swap-horizontal-outline',
          title: t('transfers.emptyTitle'),
          message: t(hasSeveralBranches ? 'transfers.emptyMessage' : 'transfers.needsBranch'),
          actions: [hasSeveralBranches ? newTransferButton : addBranchButton],
        }}
      />
      {picker}
    </Screen>
  );
}

interface TransferRowProps {
  transfer: TransferSummary;
  /** The branch whose transfers are listed. Without one, the title names both ends. */
  branchId: string | undefined;
}

function TransferRow({ transfer, branchId }: TransferRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { branch } = useMember();
  const { formatDay, getBusinessDate } = useFormatters();
  const badge = useStatusBadge(transfer);
  const isIncoming = transfer.toBranch === (branchId ?? branch.id);
  const { from, to } = useBranchNames(transfer);
  const title = branchId
    ? t(`transfers.otherBranch.${isIncoming ? 'incoming' : 'outgoing'}`, {
        branch: isIncoming ? from : to,
      })
    : t('transfers.route', { from, to });
  return (
    <ListRow
      icon={isIncoming ? 'arrow-down-outline' : 'arrow-up-outline'}
      tone={badge.tone}
      title={title}
      subtitle={joinParts(
        t('transfers.number', { number: transfer.number }),
        formatDay(getBusinessDate(transfer.closedAt ?? transfer.sentAt ?? transfer.createdAt)),
      )}
      value={t('common.itemCount', { count: transfer.lineCount })}
      badge={badge}
      onPress={() => navigation.navigate('TransferDetail', { transferId: transfer.id })}
    />
  );
}
