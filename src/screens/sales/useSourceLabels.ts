import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../context/MemberContext';
import type { StockSource } from '../../domain/draftPricing';
import type { Unit } from '../../services/generated';
import { joinParts } from '../../utils/formatters';

interface SourceLabels {
  describeSource: (source: StockSource) => string;
  describeAvailable: (source: StockSource) => string;
}

export function useSourceLabels(unit: Unit): SourceLabels {
  const { t } = useTranslation();
  const { formatQty } = useFormatters();
  return {
    describeSource: ({ roll }) => {
      if (!roll) return unit === 'meter' ? t('sales.notOnRoll') : '';
      const { rollNo, dyeLot, isRemnant } = roll;
      return joinParts(
        t('common.roll', { rollNo }),
        dyeLot && t('common.dyeLot', { dyeLot }),
        isRemnant && t('common.remnant'),
      );
    },
    describeAvailable: ({ available }) => t('sales.qtyLeft', { qty: formatQty(available, unit) }),
  };
}
