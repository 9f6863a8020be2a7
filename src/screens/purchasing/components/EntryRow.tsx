import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { SupplierEntryRead, SupplierEntryType } from '../../../services/generated';
import type { Tone } from '../../../theme';
import { joinParts } from '../../../utils/formatters';
import { useCorrectionBadge } from '../useCorrectionBadge';

const TYPE_ICONS: Record<SupplierEntryType, { icon: IconName; tone: Tone }> = {
  opening: { icon: 'book-outline', tone: 'brand' },
  receipt: { icon: 'arrow-up', tone: 'danger' },
  payment: { icon: 'arrow-down', tone: 'success' },
  reversal: { icon: 'arrow-undo-outline', tone: 'neutral' },
};

export function useEntryTitle({ type, method, receiptNumber }: SupplierEntryRead): string {
  const { t } = useTranslation();
  if (type === 'payment') return t(`suppliers.paidBy.${method ?? 'cash'}`);
  const key = type === 'reversal' && receiptNumber ? 'receiptReversal' : type;
  return t(`suppliers.entries.${key}`, { number: receiptNumber });
}

/** Whether `entry` belongs to one of the member's branches. */
export function useIsOwnEntry({ branchId }: SupplierEntryRead): boolean {
  return useMember().member.branchIds.some(id => id === branchId);
}

export function EntryRow({ entry }: { entry: SupplierEntryRead }): ReactNode {
  const navigation = useAppNavigation();
  const { formatAmountChange, formatDay, formatShortAmount } = useFormatters();
  // The server refuses another branch's receipt, but not its entry.
  const receiptId = useIsOwnEntry(entry) ? entry.receiptId : null;
  return (
    <ListRow
      {...TYPE_ICONS[entry.type]}
      title={useEntryTitle(entry)}
      subtitle={joinParts(formatDay(entry.businessDate), entry.reference)}
      value={formatAmountChange(entry.payableChange)}
      valueCaption={formatShortAmount(entry.payableAfter)}
      badge={useCorrectionBadge(entry.correction)}
      onPress={() =>
        receiptId
          ? navigation.push('GoodsReceipt', { receiptId })
          : navigation.push('SupplierEntry', { entryId: entry.reversedEntryId ?? entry.id })
      }
    />
  );
}
