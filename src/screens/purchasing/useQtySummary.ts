import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/MemberContext';
import { joinParts } from '../../utils/formatters';
import { countLines, type DraftGroup, sumQty } from './purchaseDraft';

/** 40 rolls · 2,000 m · 12 pieces */
export function useQtySummary(groups: DraftGroup[]): string {
  const { t } = useTranslation();
  const { formatQtyTotals } = useFormatters();
  const filledGroups = groups.filter(group => group.entries.length > 0);
  const rollCount = countLines(groups.filter(group => group.hasRolls));
  return joinParts(
    rollCount > 0 && t('common.rollCount', { count: rollCount }),
    formatQtyTotals(filledGroups.map(group => ({ qty: sumQty([group]), unit: group.item.unit }))),
  );
}
