import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { SectionTitle } from '../../../components/SectionTitle';
import { Skeleton } from '../../../components/Skeleton';
import { useMember } from '../../../context/MemberContext';
import { isPagedListEmpty, listPagedItems } from '../../../hooks/paging';
import { useSlips } from '../../../hooks/slips';
import { SlipRow } from '../../shared/SlipRow';

const SLIP_COUNT = 5;

/** A salesperson's latest slips, to see whether each has been paid. */
export function OwnSlips(): ReactNode {
  const { t } = useTranslation();
  const { member, branch } = useMember();
  const slips = useSlips({ branchId: branch.id, createdBy: member.id, limit: SLIP_COUNT });
  // After a branch switch, the placeholder holds the previous branch's slips.
  if (!slips.data || slips.isPlaceholderData) return slips.isFetching && <Skeleton rowCount={3} />;
  if (isPagedListEmpty(slips)) {
    return <EmptyState title={t('home.firstSlip')} message={t('home.firstSlipHint')} />;
  }
  return (
    <>
      <SectionTitle title={t('home.ownSlips')} />
      <RowGroup>
        {listPagedItems(slips).map(slip => (
          <SlipRow key={slip.id} slip={slip} />
        ))}
      </RowGroup>
    </>
  );
}
