import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BadgeProps } from '../../../components/Badge';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Swatch } from '../../../components/Swatch';
import { useFormatters } from '../../../context/MemberContext';
import { getItemName } from '../../../domain/items';
import { spacing } from '../../../theme';
import { joinParts } from '../../../utils/formatters';
import {
  countLines,
  type DraftEntry,
  type DraftGroup,
  isCostMissing,
  sumCost,
  sumQty,
} from '../purchaseDraft';
import { EntryChip } from './EntryChip';

interface GroupCardProps {
  group: DraftGroup;
  onPress?: () => void;
  onEntryPress: (entry: DraftEntry, index: number) => void;
}

/** An item with its quantity and cost, above its rolls. */
export function GroupCard({ group, onPress, onEntryPress }: GroupCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatQty, formatShortAmount } = useFormatters();
  const { item, cost, dyeLot, entries, hasRolls, outstandingQty } = group;
  const isEmpty = entries.length === 0;

  function getSubtitle(): string {
    if (isEmpty) return t('purchasing.tapToEnterRolls');
    const qty = formatQty(sumQty([group]), item.unit);
    const rollDetails = joinParts(
      hasRolls && t('common.rollCount', { count: countLines([group]) }),
      dyeLot && t('common.dyeLot', { dyeLot }),
    );
    return [cost ? `${qty} × ${formatShortAmount(cost)}` : qty, rollDetails]
      .filter(Boolean)
      .join('\n');
  }

  function getBadge(): BadgeProps | null {
    if (isCostMissing(group)) return { tone: 'danger', label: t('purchasing.addCost') };
    if (!outstandingQty || sumQty([group]).eq(outstandingQty)) return null;
    const difference = sumQty([group]).minus(outstandingQty);
    const qty = formatQty(difference.abs(), item.unit);
    return {
      tone: 'warning',
      label: t(difference.lt(0) ? 'purchasing.qtyDue' : 'stock.difference.extra', { qty }),
    };
  }

  const badge = getBadge();
  // A badge and the icon together would squeeze the item's name.
  const showsEditIcon = onPress !== undefined && !badge;
  return (
    <RowGroup>
      <ListRow
        leading={<Swatch item={item} />}
        title={getItemName(item)}
        subtitle={getSubtitle()}
        value={isEmpty || cost === '' ? undefined : formatShortAmount(sumCost([group]))}
        badge={badge}
        trailing={showsEditIcon && <Icon name="create-outline" size={18} color="textSecondary" />}
        onPress={onPress}
      />
      {hasRolls && !isEmpty && (
        <Row gap="sm" wraps style={styles.entries}>
          {entries.map((entry, index) => (
            <EntryChip key={index} entry={entry} onPress={() => onEntryPress(entry, index)} />
          ))}
        </Row>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  entries: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
