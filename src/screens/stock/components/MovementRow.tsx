import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { isOffsetShortage } from '../../../domain/stockHistory';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type {
  MovementKind,
  Permission,
  StockMovementRead,
  Unit,
} from '../../../services/generated';
import { joinParts } from '../../../utils/formatters';
import { MOVEMENT_ICONS, type MovementDisplayKind } from '../movementIcons';

interface MovementRowProps {
  movement: StockMovementRead;
  unit: Unit;
  /** For an item's history, which mixes its rolls. */
  showsRoll?: boolean;
}

export function MovementRow({ movement, unit, showsRoll = false }: MovementRowProps): ReactNode {
  const { kind, qtyChange, qtyAfter } = movement;
  const { t } = useTranslation();
  const { getBranch } = useMember();
  const { formatDateTime, formatQty, formatQtyChange } = useFormatters();
  const openDocument = useOpenDocument(movement);
  const displayKind = getDisplayKind(kind, unit);
  // A transferred roll keeps its length, and all of it leaves or enters the branch.
  const isWholeRoll = kind.startsWith('transfer_') && new Big(qtyChange).eq(0);

  function describeChange(): Pick<ListRowProps, 'value' | 'valueCaption'> {
    if (isOffsetShortage(movement)) {
      const shortQty = new Big(qtyChange).abs();
      return { value: formatQty(shortQty, unit), valueCaption: t('stock.ofSentQty') };
    }
    if (isWholeRoll) {
      const rollChange = new Big(qtyAfter).times(kind === 'transfer_out' ? -1 : 1);
      return { value: formatQtyChange(rollChange, unit), valueCaption: t('stock.wholeRoll') };
    }
    return { value: formatQtyChange(qtyChange, unit), valueCaption: formatQty(qtyAfter, unit) };
  }

  return (
    <ListRow
      {...MOVEMENT_ICONS[displayKind]}
      title={t(`stock.movements.${displayKind}`, { number: movement.documentNumber })}
      subtitle={joinParts(
        formatDateTime(movement.at),
        showsRoll ? movement.rollNo : isWholeRoll && getBranch(movement.branchId).name,
        !movement.documentId &&
          kind !== 'opening' &&
          t('common.byName', { name: movement.createdByName }),
        movement.note,
      )}
      {...describeChange()}
      onPress={openDocument}
    />
  );
}

function getDisplayKind(kind: MovementKind, unit: Unit): MovementDisplayKind {
  if (kind === 'sale' && unit === 'meter') return 'cut';
  return kind === 'remeasure' && unit === 'piece' ? 'recount' : kind;
}

/** Returns a function that opens the movement's document, if the member may read it. */
function useOpenDocument({
  kind,
  documentId,
  branchId,
}: StockMovementRead): (() => void) | undefined {
  const navigation = useAppNavigation();
  const { member, hasPermission } = useMember();
  if (!documentId || !member.branchIds.includes(branchId)) return undefined;
  const restrictTo = (permission: Permission, open: () => void): (() => void) | undefined =>
    hasPermission(permission) ? open : undefined;

  switch (kind) {
    case 'transfer_out':
    case 'transfer_in':
    case 'transfer_return':
    case 'transfer_shortage':
      return restrictTo('manage_stock', () =>
        navigation.navigate('TransferDetail', { transferId: documentId }),
      );
    case 'stocktake':
      return restrictTo('manage_stock', () =>
        navigation.navigate('StocktakeDetail', { stocktakeId: documentId }),
      );
    case 'receipt':
    case 'receipt_correction':
      return restrictTo('manage_purchasing', () =>
        navigation.navigate('GoodsReceipt', { receiptId: documentId }),
      );
    default:
      return restrictTo('handle_payments', () =>
        navigation.navigate('SlipDetail', { slipId: documentId }),
      );
  }
}
