import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useFormatters, useMember } from '../../../context/MemberContext';
import { useSlipReversals } from '../../../hooks/reversals';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { joinParts } from '../../../utils/formatters';

/** The section that lists a slip's returns and its void. It draws nothing if there are none. */
export function ReversalList({ slipId }: { slipId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { getBranch } = useMember();
  const { formatAmount, formatDateTime } = useFormatters();
  const reversals = useSlipReversals(slipId).data?.items ?? [];
  if (reversals.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('returns.listTitle')} />
      <RowGroup>
        {reversals.map(reversal => (
          <ListRow
            key={reversal.id}
            icon={reversal.kind === 'void' ? 'ban-outline' : 'arrow-undo-outline'}
            tone={reversal.kind === 'void' ? 'danger' : 'warning'}
            title={t(`returns.numbers.${reversal.kind}`, { number: reversal.number })}
            subtitle={joinParts(
              formatDateTime(reversal.at),
              reversal.branchId !== reversal.sellingBranchId && getBranch(reversal.branchId).name,
              reversal.createdByName,
              reversal.reason,
            )}
            value={formatAmount(`-${reversal.total}`)}
            onPress={() => navigation.navigate('Reversal', { reversalId: reversal.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
