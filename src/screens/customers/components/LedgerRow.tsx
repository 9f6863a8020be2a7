import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { useFormatters } from '../../../context/MemberContext';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { LedgerRowRead } from '../../../services/generated';
import { countDaysBetween } from '../../../utils/dates';
import { isPositive } from '../../../utils/decimal';
import { joinParts } from '../../../utils/formatters';
import { formatBalance, getCorrectionLabel, getEntryTitle } from '../ledgerText';

function getEntryIcon(entry: LedgerRowRead): Pick<ListRowProps, 'icon' | 'tone'> {
  if (entry.type === 'reversal') return { icon: 'arrow-undo-outline', tone: 'neutral' };
  if (entry.correction) return { icon: 'create-outline', tone: 'warning' };
  return isPositive(entry.balanceChange)
    ? { icon: 'arrow-up', tone: 'danger' }
    : { icon: 'arrow-down', tone: 'success' };
}

export function LedgerRow({ entry }: { entry: LedgerRowRead }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const format = useFormatters();
  const correctionLabel = getCorrectionLabel(entry, t);

  function describeDueDate(): string | null {
    if (!entry.dueDate || entry.correction || !isPositive(entry.amount)) return null;
    if (!isPositive(entry.unpaidAmount)) return t('customers.cleared');
    const count = countDaysBetween(entry.dueDate, format.getToday());
    return count > 0
      ? t('customers.daysOverdue', { count })
      : t('customers.dueOn', { date: format.formatDate(entry.dueDate) });
  }

  function openEntry(): void {
    if (entry.slipId) return navigation.navigate('SlipDetail', { slipId: entry.slipId });
    const reversedId = entry.type === 'reversal' ? entry.originalId : null;
    navigation.navigate('LedgerEntry', { entryId: reversedId ?? entry.id });
  }

  return (
    <ListRow
      {...getEntryIcon(entry)}
      title={getEntryTitle(entry, t)}
      subtitle={joinParts(format.formatDay(entry.businessDate), describeDueDate(), entry.cardRef)}
      value={format.formatAmountChange(entry.balanceChange)}
      valueCaption={formatBalance(entry.runningBalance, t, format.formatShortAmount)}
      badge={
        correctionLabel !== null && {
          label: correctionLabel,
          tone: entry.correction ? 'warning' : 'brand',
        }
      }
      onPress={openEntry}
    />
  );
}
