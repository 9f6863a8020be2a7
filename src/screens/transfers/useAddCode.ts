import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/MemberContext';
import type { Toast } from '../../context/ToastContext';
import { getItemName } from '../../domain/items';
import { useCodeLookup } from '../../hooks/useCodeLookup';
import type { CatalogueItem, CatalogueRoll } from '../../services/generated';
import { joinParts } from '../../utils/formatters';
import type { TransferDraftState } from './useTransferDraft';

/** Returns a function that adds a scanned roll, or one more piece, to `draft`. */
export function useAddCode(
  fromBranch: string,
  draft: TransferDraftState,
  onFabricTag: (item: CatalogueItem) => void,
): (code: string) => Promise<Toast | undefined> {
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  const lookUpCode = useCodeLookup(fromBranch);

  function addPiece(item: CatalogueItem): Toast {
    const name = getItemName(item);
    const qty = new Big(draft.findLine({ item })?.qty ?? 0).plus(1);
    if (qty.gt(item.qty))
      return { tone: 'danger', message: t('errors.insufficient_stock', { itemName: name }) };
    draft.saveLine({ item }, qty.toFixed());
    return { message: joinParts(name, formatQty(qty, 'piece')) };
  }

  function addRoll(item: CatalogueItem, roll: CatalogueRoll): Toast {
    const { rollNo } = roll;
    if (draft.findLine({ item, roll }))
      return { message: t('transfers.rollAlreadyAdded', { rollNo }) };
    draft.saveLine({ item, roll }, roll.remainingMeters);
    return { message: t('stock.rollAdded', { rollNo }) };
  }

  return async code => {
    const lookup = await lookUpCode(code);
    if (!lookup.match) return { tone: 'danger', message: lookup.message };
    const { item, roll } = lookup.match;
    if (roll) return addRoll(item, roll);
    if (item.unit === 'piece') return addPiece(item);
    onFabricTag(item);
    return undefined;
  };
}
