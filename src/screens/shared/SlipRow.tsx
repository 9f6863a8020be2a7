import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Swatch } from '../../components/Swatch';
import { useFormatters, useMember } from '../../context/MemberContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { SlipRead } from '../../services/generated';
import { joinParts } from '../../utils/formatters';
import { useSlipBadge } from './useSlipBadge';

interface SlipRowProps {
  slip: SlipRead;
  /** For a list of several branches, each of which numbers its own slips. */
  showsBranch?: boolean;
}

export function SlipRow({ slip, showsBranch = false }: SlipRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getBranch } = useMember();
  const { formatAmount, formatDateTime } = useFormatters();
  return (
    <ListRow
      leading={<Swatch item={slip.lines[0] ?? {}} />}
      title={joinParts(t('sales.slipNumber', { number: slip.number }), slip.customerName)}
      subtitle={joinParts(
        formatDateTime(slip.settledAt ?? slip.createdAt),
        showsBranch
          ? getBranch(slip.branchId).name
          : t('common.itemCount', { count: slip.lines.length }),
      )}
      value={formatAmount(slip.total)}
      badge={useSlipBadge(slip)}
      onPress={() => navigation.navigate('SlipDetail', { slipId: slip.id })}
    />
  );
}
